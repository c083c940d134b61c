import { registerRootComponent } from 'expo';
import { createElement, Fragment } from 'react';
import { App } from '../../App';
import { openDeviceDatabase } from '../../src/device/deviceDatabase';
import type { AppServices } from '../../src/services/appServices';
import { getMetroUrl } from '../metroUrl';
import { createAccountsStandIn } from '../standIns/accounts';
import { createAssistantStandIn } from '../standIns/assistant';
import { createMediaStandIn } from '../standIns/media';
import { createSharesStandIn } from '../standIns/shares';
import { createSyncStandIn } from '../standIns/sync';
import { createFailureCheck, FailureSwitches } from './FailureSwitches';

const sharedDatabase = createSyncStandIn(createFailureCheck('Shared database'));
const services: AppServices = {
  serverUrl: getMetroUrl().origin,
  accounts: createAccountsStandIn(createFailureCheck('Accounts'), sharedDatabase.clearFeed),
  sharedDatabase,
  shares: createSharesStandIn(createFailureCheck('Shared database'), sharedDatabase),
  media: createMediaStandIn(createFailureCheck('Media')),
  assistant: createAssistantStandIn(createFailureCheck('Assistant')),
};

registerRootComponent(() =>
  createElement(
    Fragment,
    null,
    createElement(App, { services, openDatabase: openDeviceDatabase }),
    createElement(FailureSwitches),
  ),
);
