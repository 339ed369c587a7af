import { resolveImportLink } from "@/src/lib/text/import-link";

let deliveryCount = 0;

/** expo-router calls this with every URL that opens the app, on a cold and on a warm start. */
export function redirectSystemPath({ path }: { path: string }): string {
  return resolveImportLink(path, ++deliveryCount);
}
