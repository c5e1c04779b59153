import type { Page } from '@playwright/test';

/** A request from expo-sqlite to its web worker. `source` is the SQL of a statement. */
type WorkerRequest = { data?: { source?: string } };

/** Makes each later SQLite statement that starts with `keyword` fail, or never settle. */
export async function injectDatabaseFault(
  page: Page,
  fault: { keyword: 'select' | 'insert'; effect: 'fail' | 'hang' },
): Promise<void> {
  await page.evaluate(({ keyword, effect }) => {
    const postMessage = Reflect.get(Worker.prototype, 'postMessage');
    Worker.prototype.postMessage = function (request: WorkerRequest): void {
      if (request.data?.source?.toLowerCase().startsWith(keyword)) {
        if (effect === 'hang') return;
        request.data.source = 'invalid statement';
      }
      postMessage.call(this, request);
    };
  }, fault);
}
