import {
  CANNED_PAGE,
  findCannedEntry,
  getCannedTranslation,
} from "@/dev/fakes/canned-answers";
import {
  ApiError,
  type ApiErrorCode,
  type Capabilities,
  type DictionaryEntry,
  type FetchResponse,
  type SpeechRequest,
  type TranslateRequest,
  type TranslateResponse,
  type TranslationApi,
} from "@/src/lib/services/translation-api";
import type { Language } from "@/src/lib/text/language";

export interface RecordedRequest {
  route: "translate" | "dictionary" | "fetch" | "speech" | "transcribe";
  /** The text, word, address or recording of the request. */
  subject: string;
  /** Answers a request that arrived while `isPaused` was set. */
  resume: () => void;
}

/** Answers from the canned data. It ignores abort signals, as a response already on its way does. */
export class FakeApi implements TranslationApi {
  readonly requests: RecordedRequest[] = [];
  /** When set, every request fails with this code. */
  errorCode: ApiErrorCode | null = null;
  /** When set, a request waits for its `resume`. */
  isPaused = false;
  capabilities: Capabilities = { speech: false, transcription: false };
  pageParts: FetchResponse[] = [CANNED_PAGE];
  transcript = "";
  getTranslation = getCannedTranslation;
  findEntry = findCannedEntry;

  async translate(request: TranslateRequest): Promise<TranslateResponse> {
    await this.receiveRequest("translate", request.text);
    return this.getTranslation(request);
  }

  async lookUpWord(_lang: Language, word: string): Promise<DictionaryEntry> {
    await this.receiveRequest("dictionary", word);
    const entry = this.findEntry(word);
    if (!entry) throw new ApiError("word_not_found", { suggestions: ["book"] });
    return entry;
  }

  async fetchPage(url: string, part: number): Promise<FetchResponse> {
    await this.receiveRequest("fetch", url);
    const page = this.pageParts[part - 1];
    if (!page) throw new ApiError("part_out_of_range");
    return page;
  }

  getCapabilities(): Promise<Capabilities> {
    return Promise.resolve(this.capabilities);
  }

  async synthesizeSpeech({ text }: SpeechRequest): Promise<Uint8Array> {
    await this.receiveRequest("speech", text);
    return new TextEncoder().encode(text);
  }

  async transcribeRecording(_lang: Language, uri: string): Promise<string> {
    await this.receiveRequest("transcribe", uri);
    return this.transcript;
  }

  private async receiveRequest(
    route: RecordedRequest["route"],
    subject: string,
  ): Promise<void> {
    await new Promise<void>((resume) => {
      this.requests.push({ route, subject, resume });
      if (!this.isPaused) resume();
    });
    if (this.errorCode) throw new ApiError(this.errorCode);
  }
}
