import type { DeviceStore } from '../fakes/deviceState';

/** Makes XHR and WebSocket traffic to `apiUrl` fail as in airplane mode. The bundler's own traffic is unaffected. */
export function blockRequestsWhileOffline(apiUrl: string, device: DeviceStore): void {
  const apiHost = new URL(apiUrl).host;
  const isApiUrl = (url: string | URL) => new URL(url, window.location.href).host === apiHost;

  window.XMLHttpRequest = class extends XMLHttpRequest {
    private isApiRequest = false;

    override open(method: string, url: string | URL, isAsync = true) {
      this.isApiRequest = isApiUrl(url);
      super.open(method, url, isAsync);
    }

    override send(body?: Document | XMLHttpRequestBodyInit | null) {
      if (this.isApiRequest && !device.getState().isOnline) {
        setTimeout(() => this.dispatchEvent(new ProgressEvent('error')));
      } else {
        super.send(body);
      }
    }
  };

  window.WebSocket = class extends WebSocket {
    constructor(url: string | URL, protocols?: string | string[]) {
      super(url, protocols);
      if (isApiUrl(url)) {
        const closeIfOffline = () => device.getState().isOnline || this.close();
        this.addEventListener('close', device.subscribe(closeIfOffline));
        closeIfOffline();
      }
    }
  };
}
