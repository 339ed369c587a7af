import type { TFunction } from "i18next";
import type { Page } from "playwright-core";

type Role = Parameters<Page["getByRole"]>[0];

/** Drives the app in either interface language. */
export interface SceneDriver {
  page: Page;
  t: TFunction;
  tap: (name: string, role?: Role) => Promise<void>;
  fill: (label: string, text: string) => Promise<void>;
  waitForText: (text: string | RegExp) => Promise<void>;
  goOffline: () => Promise<void>;
  /** Answers later requests to `route`, such as "/translate", in place of the server. */
  mockResponse: (route: string, status: number, body: unknown) => Promise<void>;
  /** Leaves later requests to `route` unanswered. */
  stallRequests: (route: string) => Promise<void>;
}

/** One state of one screen. */
export interface Scene {
  name: string;
  /** Where the app starts. Defaults to "/". */
  path?: string;
  /** Stored records by key. */
  records?: Record<string, unknown>;
  prepare?: (driver: SceneDriver) => Promise<void>;
}

export function createSceneDriver(page: Page, t: TFunction): SceneDriver {
  const matchRoute = (route: string) => (url: URL) => url.pathname === route;
  return {
    page,
    t,
    tap: (name, role = "button") =>
      page.getByRole(role, { name, exact: true }).first().click(),
    fill: (label, text) =>
      page
        .getByLabel(label, { exact: true })
        .filter({ visible: true })
        .last()
        .fill(text),
    waitForText: (text) =>
      page.getByText(text).filter({ visible: true }).first().waitFor(),
    goOffline: () => page.evaluate(() => fakes.connectivity.setValue(false)),
    async mockResponse(route, status, json) {
      await page.route(matchRoute(route), (request) =>
        request.fulfill({ status, json }),
      );
    },
    async stallRequests(route) {
      await page.route(matchRoute(route), () => undefined);
    },
  };
}
