import { AsyncLocalStorage } from 'node:async_hooks';
import type { HttpsFunction } from 'firebase-functions/https';
import type { Reply } from '../../core/api/endpoint';
import { ERROR_STATUSES, errorCodeOf } from '../../core/api/errors';
import { draftingHandlers } from '../../functions/src/drafting';
import { receiptHandlers } from '../../functions/src/receipts';
import { applyFault, FAULTS_HEADER, NO_FAULTS, type Faults, type Switched } from '../menu/faults';

const requestFaults = new AsyncLocalStorage<Faults>();

/** These have no adapter of their own to wrap, so the whole call waits or fails. */
const SWITCHED_CALLS = new Map<string, Switched>([
  ...draftingHandlers.map(({ endpoint }) => [`/${endpoint.name}`, 'generation'] as const),
  ...receiptHandlers.map(({ endpoint }) => [`/${endpoint.name}`, 'receiptReading'] as const),
]);

/** Runs each request under the dev menu's switches in the browser that sent it. */
export function readingFaults(served: HttpsFunction): HttpsFunction {
  return new Proxy(served, {
    async apply(_target, _self, [request, response]: Parameters<HttpsFunction>) {
      const sent = JSON.parse(request.get(FAULTS_HEADER) ?? '{}') as Partial<Faults>;
      const faults = { ...NO_FAULTS, ...sent };
      const service = SWITCHED_CALLS.get(request.path);
      try {
        if (service) await applyFault(faults, service);
      } catch (error) {
        const code = errorCodeOf(error);
        return response
          .status(ERROR_STATUSES[code])
          .json({ error: { code, details: {} }, changes: [] } satisfies Reply);
      }
      return requestFaults.run(faults, served, request, response);
    },
  });
}

/** The same adapter, but slow or failing when the request says so. All its methods must be asynchronous. */
export function switchable<Adapter extends object>(service: Switched, adapter: Adapter): Adapter {
  return new Proxy(adapter, {
    get(target, name) {
      const member: unknown = Reflect.get(target, name);
      return typeof member === 'function' ? switchable(service, member.bind(target)) : member;
    },
    async apply(target, self, args) {
      await applyFault(requestFaults.getStore() ?? NO_FAULTS, service);
      return Reflect.apply(target as () => unknown, self, args);
    },
  });
}
