import { AsyncLocalStorage } from 'node:async_hooks';
import type { HttpsFunction } from 'firebase-functions/https';
import { applyFault, FAULTS_HEADER, NO_FAULTS, type Faults, type Switched } from '../menu/faults';

const requestFaults = new AsyncLocalStorage<Faults>();

/** Runs each request under the dev menu's switches in the browser that sent it. */
export function readingFaults(served: HttpsFunction): HttpsFunction {
  return new Proxy(served, {
    apply(_target, _self, [request, response]: Parameters<HttpsFunction>) {
      const sent = JSON.parse(request.get(FAULTS_HEADER) ?? '{}') as Partial<Faults>;
      return requestFaults.run({ ...NO_FAULTS, ...sent }, served, request, response);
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
