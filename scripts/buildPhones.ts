import { runExpoExport } from './expoExport';

// Hermes ships no bytecode compiler for Linux on Arm.
const bytecodeArguments = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

runExpoExport(['--platform', 'ios', '--platform', 'android', '--output-dir', 'dist/phones', ...bytecodeArguments]);
