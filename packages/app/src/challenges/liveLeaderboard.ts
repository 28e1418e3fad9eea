import type { Leaderboard } from "@toposcope/shared/api";

import type { Unsubscribe } from "../services/unsubscribe";
import { getRetryDelayMs } from "./retryDelay";

export interface LiveLeaderboardOptions {
  apiUrl: string;
  challengeId: string;
  getAccessToken: () => Promise<string>;
  /** Called on each connection, and after each change. */
  onLeaderboard: (leaderboard: Leaderboard) => void;
  onDisconnect: () => void;
}

/** Keeps a WebSocket open. The server closes it when its token expires, so each attempt gets one. */
export function watchLeaderboard(options: LiveLeaderboardOptions): Unsubscribe {
  const { apiUrl, challengeId, getAccessToken, onLeaderboard, onDisconnect } = options;
  const url = `${apiUrl.replace(/^http/, "ws")}/challenges/${challengeId}/live`;
  let socket: WebSocket | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryCount = 0;
  let isStopped = false;

  function connectSocket() {
    getAccessToken().then(openSocket).catch(scheduleReconnection);
  }

  function openSocket(accessToken: string) {
    if (isStopped) return;
    // The token travels as a subprotocol, because proxies log URLs.
    socket = new WebSocket(url, ["bearer", accessToken]);
    socket.onmessage = ({ data }) => {
      retryCount = 0;
      if (!isStopped) onLeaderboard(JSON.parse(String(data)) as Leaderboard);
    };
    socket.onclose = scheduleReconnection;
  }

  function scheduleReconnection() {
    if (isStopped) return;
    onDisconnect();
    retryTimer = setTimeout(connectSocket, getRetryDelayMs(retryCount++));
  }

  connectSocket();
  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    socket?.close();
    onDisconnect();
  };
}
