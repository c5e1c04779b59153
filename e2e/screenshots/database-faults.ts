import type { Page } from '@playwright/test';

import type { OpenApp } from '../support';

/** A request from expo-sqlite to its web worker. `source` is the SQL of a statement. */
type WorkerRequest = { data?: { source?: string } };

/** `sqlPattern` is a regular expression. */
type DatabaseFault = { sqlPattern: string; effect: 'fail' | 'hang' };

function installFault({ sqlPattern, effect }: DatabaseFault): void {
  const postMessage = Reflect.get(Worker.prototype, 'postMessage');
  Worker.prototype.postMessage = function (request: WorkerRequest): void {
    if (request.data?.source?.match(sqlPattern)) {
      if (effect === 'hang') return;
      request.data.source = 'invalid statement';
    }
    postMessage.call(this, request);
  };
}

/** Wraps `openApp`, so that each matching SQLite statement fails or never settles. */
export function addDatabaseFault(openApp: OpenApp, fault: DatabaseFault): OpenApp {
  return (user) => openApp(user, { beforeLoad: (page) => page.addInitScript(installFault, fault) });
}

/** Like `addDatabaseFault`, for an app that is already running. */
export function startDatabaseFault(page: Page, fault: DatabaseFault): Promise<void> {
  return page.evaluate(installFault, fault);
}
