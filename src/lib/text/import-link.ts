import { URL_PATTERN } from "@/src/lib/text/words";

/** The route parameters with which a share or a link opens the Import screen. */
export type ImportParams = {
  /** Differs for each share and link, so that an open Import screen notices the next one. */
  delivery?: string;
  /** The text of a link, encoded by `encodeLinkText`. The text of a share waits in `incomingShares`. */
  link?: string;
};

/**
 * Percent-encodes `text` with "~" as the escape character. expo-router decodes
 * a link's parameters several times, which corrupts "%", "&", "+" and "#".
 */
function encodeLinkText(text: string): string {
  return encodeURIComponent(text).replaceAll("~", "%7E").replaceAll("%", "~");
}

/** Returns null if `encodedText` is malformed. */
export function decodeLinkText(encodedText: string): string | null {
  try {
    return decodeURIComponent(encodedText.replaceAll("~", "%"));
  } catch {
    return null;
  }
}

/** Maps the URL of a share, or `hamzaban://import?text=`, to the Import route. Returns any other `link` unchanged. */
export function resolveImportLink(link: string, deliveryId: number): string {
  const [, routeName, query] =
    /^(?:[\w+.-]+:)?\/*([\w-]+)\/?(?:\?([^#]*))?(?:#|$)/.exec(link) ?? [];
  const route = `/import?delivery=${deliveryId}`;
  if (routeName === "expo-sharing") return route;
  const text = routeName === "import" && new URLSearchParams(query).get("text");
  return text ? `${route}&link=${encodeLinkText(text)}` : link;
}

export function isWebAddress(text: string): boolean {
  return text.match(URL_PATTERN)?.[0] === text.trim();
}

/** Returns the first web address in `text`, without the punctuation of the sentence around it. */
export function findWebAddress(text: string): string | null {
  const address = text.match(URL_PATTERN)?.[0];
  if (!address) return null;
  const trailingPunctuation = address.includes("(")
    ? /[.,;:!?،؛؟»”"']{1,8}$/
    : /[.,;:!?،؛؟»”"')]{1,8}$/;
  return address.replace(trailingPunctuation, "");
}
