import { http } from './http';

let serverLeadMs = 0;

http.interceptors.response.use((response) => {
  const answeredAt = Date.parse(String(response.headers.date));
  if (!Number.isNaN(answeredAt)) serverLeadMs = answeredAt - Date.now();
  return response;
});

/** The time by the server's latest answer, since a device's own clock may be set wrong. */
export function serverNow(): number {
  return Date.now() + serverLeadMs;
}
