import type { components } from "@/src/lib/services/api-schema";
import type { Language } from "@/src/lib/text/language";

type Schemas = components["schemas"];

export type TranslateRequest = Schemas["TranslateRequest"];
export type TranslateResponse = Schemas["TranslateResponse"];
export type PhraseNote = Schemas["PhraseNote"];
export type DictionaryEntry = Schemas["DictionaryEntry"];
export type FetchResponse = Schemas["FetchResponse"];
export type Capabilities = Schemas["Capabilities"];
export type SpeechRequest = Schemas["SpeechRequest"];

/** A server error code, or `network_error` when no response arrived. */
export type ApiErrorCode = Schemas["ErrorCode"] | "network_error";

interface ApiErrorDetails {
  /** Close spellings, with `word_not_found`. */
  suggestions?: string[];
  /** The Retry-After header, with `rate_limited` and `busy`. */
  retryAfterSeconds?: number;
}

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    readonly details: ApiErrorDetails = {},
  ) {
    super(`API request failed with code ${code}`);
    this.name = "ApiError";
  }
}

export function getApiErrorCode(error: unknown): ApiErrorCode {
  return error instanceof ApiError ? error.code : "internal_error";
}

/** The server's routes. Every method rejects with an ApiError. */
export interface TranslationApi {
  translate(
    request: TranslateRequest,
    signal?: AbortSignal,
  ): Promise<TranslateResponse>;
  lookUpWord(
    lang: Language,
    word: string,
    signal?: AbortSignal,
  ): Promise<DictionaryEntry>;
  /** `part` counts from 1. */
  fetchPage(
    url: string,
    part: number,
    signal?: AbortSignal,
  ): Promise<FetchResponse>;
  getCapabilities(): Promise<Capabilities>;
  /** Resolves to the bytes of a WAV file. */
  synthesizeSpeech(
    request: SpeechRequest,
    signal?: AbortSignal,
  ): Promise<Uint8Array>;
  /** `recordingUri` names a local m4a or wav file. */
  transcribeRecording(
    lang: Language,
    recordingUri: string,
    signal?: AbortSignal,
  ): Promise<string>;
}
