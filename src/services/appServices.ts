import { type Accounts, createAccountsClient } from './accounts';
import { type Assistant, createAssistantClient } from './assistant';
import { createHttpClient, type TokenSource } from './httpClient';
import { createMediaClient, type Media } from './media';
import { createSharedDatabaseClient, type SharedDatabase } from './sharedDatabase';
import { createSharesClient, type Shares } from './shares';

/** The app's outside world. An entry point builds it and hands it to `App`. */
export interface AppServices {
  serverUrl: string;
  accounts: Accounts;
  sharedDatabase: SharedDatabase;
  shares: Shares;
  media: Media;
  assistant: Assistant;
}

export function createHttpServices(serverUrl: string, tokenSource: TokenSource): AppServices {
  const httpClient = createHttpClient(serverUrl, tokenSource);
  return {
    serverUrl,
    accounts: createAccountsClient(httpClient),
    sharedDatabase: createSharedDatabaseClient(httpClient),
    shares: createSharesClient(httpClient),
    media: createMediaClient(httpClient),
    assistant: createAssistantClient(httpClient),
  };
}
