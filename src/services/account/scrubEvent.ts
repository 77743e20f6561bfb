import type { ErrorEvent } from '@sentry/react-native';

/**
 * Keeps where a crash happened and on what, and drops everything else: an error's message, a
 * breadcrumb or a request can quote a client's name or a transcript.
 */
export function scrubEvent(event: ErrorEvent): ErrorEvent {
  const { type, event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta } = event;
  const { app, os, device } = event.contexts ?? {};
  return {
    ...{ type, event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta },
    contexts: { app, os, device: { family: device?.family, model: device?.model } },
    exception: {
      values: event.exception?.values?.map((exception) => ({
        type: exception.type,
        // An AppError's message is one of our own codes.
        value: exception.type === 'AppError' ? exception.value : undefined,
        mechanism: exception.mechanism && { ...exception.mechanism, data: undefined },
        stacktrace: { frames: exception.stacktrace?.frames?.map((frame) => ({ ...frame, vars: undefined })) },
      })),
    },
  };
}
