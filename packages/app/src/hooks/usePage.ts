import {
  createEndpoint,
  createTileMethods,
  type MethodTable,
  type SendRequest,
} from "@toposcope/map/bridge";
import { useCallback, useEffect, useEffectEvent, useRef, useState } from "react";

import { rethrowWithCauseCode } from "../data/errorCause";
import { useAppData } from "../providers/AppDataContext";
import { useServices } from "../providers/ServicesContext";
import type { PageHostHandle } from "../services/pageHost";

/** A page that terminates again this soon after a reload would only keep terminating. */
const MIN_RELOAD_INTERVAL_MS = 10_000;

export interface Page<Methods extends MethodTable<Methods>> {
  request: SendRequest<Methods>;
}

interface PageOptions<Event> {
  /** Served to the page besides `readTile`. Must keep its identity. */
  appMethods?: object;
  onEvent?: (event: Event) => void;
}

/**
 * Connects a page to the app and serves its tiles. Spread `hostProps` on a `PageHost`.
 * `page` is null until the page is ready, and a new object after each reload, so an effect that
 * depends on it sends its state again.
 */
export function usePage<Methods extends MethodTable<Methods>, Event = never>({
  appMethods,
  onEvent,
}: PageOptions<Event> = {}) {
  const { readTile } = useAppData();
  const { clock } = useServices();
  const [page, setPage] = useState<Page<Methods> | null>(null);
  const [instanceId, setInstanceId] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);
  const hostRef = useRef<PageHostHandle>(null);
  const receiveMessageRef = useRef<(text: string) => void>(null);
  const terminatedAtMsRef = useRef(-Infinity);

  const handleEvent = useEffectEvent((event: Event) => onEvent?.(event));

  useEffect(() => {
    if (hasFailed) return;

    const tileMethods = createTileMethods((kind, address) =>
      readTile(kind, address).catch(rethrowWithCauseCode),
    );
    const endpoint = createEndpoint<object, Methods, Event>({
      methods: { ...tileMethods, ...appMethods },
      postMessage: (text) => hostRef.current?.postMessage(text),
      onReady: () => setPage({ request: endpoint.request }),
      onEvent: (event) => handleEvent(event),
    });
    receiveMessageRef.current = endpoint.receiveMessage;

    return () => {
      endpoint.close();
      setPage(null);
    };
  }, [appMethods, hasFailed, instanceId, readTile]);

  const reload = useCallback(() => {
    setHasFailed(false);
    setInstanceId((id) => id + 1);
  }, []);

  const onTerminate = useCallback(() => {
    const nowMs = clock.now().getTime();
    if (nowMs - terminatedAtMsRef.current < MIN_RELOAD_INTERVAL_MS) setHasFailed(true);
    else reload();
    terminatedAtMsRef.current = nowMs;
  }, [clock, reload]);

  const onMessage = useCallback((text: string) => receiveMessageRef.current?.(text), []);

  return {
    page,
    hasFailed,
    reload,
    hostProps: { ref: hostRef, instanceId, onMessage, onTerminate },
  };
}
