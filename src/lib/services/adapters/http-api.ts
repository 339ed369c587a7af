import axios, { type AxiosResponse } from "axios";

import type { components } from "@/src/lib/services/api-schema";
import {
  ApiError,
  type Capabilities,
  type DictionaryEntry,
  type FetchResponse,
  type TranslateResponse,
  type TranslationApi,
} from "@/src/lib/services/translation-api";

export const REQUEST_TIMEOUT_MS = 15_000;
/** Covers the upload and transcription of a 60 s recording. */
const TRANSCRIPTION_TIMEOUT_MS = 60_000;

type ErrorBody = Partial<components["schemas"]["WordNotFoundResponse"]>;

/** axios leaves the error body of an audio request undecoded. */
function decodeErrorBody(bytes: ArrayBuffer): ErrorBody | null {
  try {
    return JSON.parse(new TextDecoder().decode(bytes)) as ErrorBody;
  } catch {
    return null;
  }
}

function convertToApiError(error: unknown): ApiError {
  if (!axios.isAxiosError<unknown>(error) || !error.response) {
    const isTimeout = axios.isAxiosError(error) && error.code === "ETIMEDOUT";
    return new ApiError(isTimeout ? "timeout" : "network_error");
  }
  const { data, status, headers, config } = error.response;
  const body =
    config.responseType === "arraybuffer"
      ? decodeErrorBody(data as ArrayBuffer)
      : (data as ErrorBody | null);
  // A proxy in front of the server answers without a code.
  const defaultCode = status === 429 ? "rate_limited" : "internal_error";
  return new ApiError(body?.code ?? defaultCode, {
    suggestions: body?.suggestions,
    retryAfterSeconds: Number(headers["retry-after"]) || undefined,
  });
}

async function getBody<Body>(
  request: Promise<AxiosResponse<Body>>,
): Promise<Body> {
  const { data } = await request.catch((error: unknown) => {
    throw convertToApiError(error);
  });
  // A captive portal answers 200 with its login page.
  if (typeof data !== "object" || data === null) {
    throw new ApiError("network_error");
  }
  return data;
}

export function createHttpApi(
  baseUrl: string,
  timeoutMs: number = REQUEST_TIMEOUT_MS,
): TranslationApi {
  const client = axios.create({
    baseURL: baseUrl,
    timeout: timeoutMs,
    transitional: { clarifyTimeoutError: true },
  });

  return {
    translate: (request, signal) =>
      getBody(
        client.post<TranslateResponse>("/translate", request, { signal }),
      ),
    lookUpWord: (lang, word, signal) =>
      getBody(
        client.get<DictionaryEntry>("/dictionary", {
          params: { lang, word },
          signal,
        }),
      ),
    fetchPage: (url, part, signal) =>
      getBody(
        client.get<FetchResponse>("/fetch", { params: { url, part }, signal }),
      ),
    getCapabilities: () => getBody(client.get<Capabilities>("/capabilities")),
    async synthesizeSpeech(request, signal) {
      const audio = await getBody(
        client.post<ArrayBuffer>("/speech", request, {
          responseType: "arraybuffer",
          signal,
        }),
      );
      return new Uint8Array(audio);
    },
    async transcribeRecording(lang, recordingUri, signal) {
      const form = new FormData();
      form.append("lang", lang);
      // React Native's FormData streams a local file from a {uri, name, type} part.
      const filePart = {
        uri: recordingUri,
        name: recordingUri.split("/").pop(),
        type: "application/octet-stream",
      };
      form.append("file", filePart as unknown as Blob);
      const { text } = await getBody(
        client.post<components["schemas"]["TranscribeResponse"]>(
          "/transcribe",
          form,
          {
            headers: { "Content-Type": "multipart/form-data" },
            timeout: TRANSCRIPTION_TIMEOUT_MS,
            signal,
          },
        ),
      );
      return text;
    },
  };
}
