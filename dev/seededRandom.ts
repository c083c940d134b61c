import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { v4 as uuidV4 } from 'uuid';

export function createSeededRandom(seed: number) {
  const generator = xoroshiro128plus(seed);
  // Without a jump, adjacent seeds begin with similar values.
  generator.jump();

  /** Both bounds are inclusive. */
  function drawInteger(min: number, max: number): number {
    return uniformInt(generator, min, max);
  }

  return {
    drawInteger,
    drawFloat: (min = 0, max = 1) => min + (max - min) * uniformFloat64(generator),
    drawItem: <Item>(items: readonly Item[]) => items[drawInteger(0, items.length - 1)] as Item,
    drawId: () => uuidV4({ random: Uint8Array.from({ length: 16 }, () => drawInteger(0, 255)) }),
  };
}

export type SeededRandom = ReturnType<typeof createSeededRandom>;
