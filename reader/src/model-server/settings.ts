/** An operator's own OpenAI-compatible server: llama.cpp, vLLM or Ollama. */
export interface ModelServer {
  /** Up to and including `/v1`. */
  url: string;
  model: string;
  key?: string;
  /** Whether the model is shown the pages as well as their text. */
  vision: boolean;
  /** For one request. */
  timeoutMs: number;
  /** The wait before the first repeat; each later one doubles it. */
  backoffMs: number;
}

/** Undefined where the default reader is wanted. Throws an error that names the setting at fault. */
export function modelServerFrom(env: Record<string, string | undefined>): ModelServer | undefined {
  const { OTAYORI_LLM_URL: url, OTAYORI_LLM_MODEL: model, OTAYORI_LLM_KEY: key, OTAYORI_LLM_VISION: vision } = env;
  const seconds = env.OTAYORI_LLM_TIMEOUT || '55';
  if (!url) return undefined;
  if (!URL.canParse(url) || !/^https?:/.test(url)) {
    throw new Error('OTAYORI_LLM_URL must be an http or https address, such as http://127.0.0.1:8080/v1.');
  }
  if (!model) throw new Error('OTAYORI_LLM_MODEL must name the model that OTAYORI_LLM_URL serves.');
  if (vision && vision !== 'on' && vision !== 'off')
    throw new Error(`OTAYORI_LLM_VISION must be on or off, not "${vision}".`);
  if (!/^[1-9]\d{0,2}$/.test(seconds))
    throw new Error(`OTAYORI_LLM_TIMEOUT must be a number of seconds, not "${seconds}".`);
  return {
    url: url.replace(/\/+$/, ''),
    model,
    key,
    vision: vision === 'on',
    timeoutMs: Number(seconds) * 1000,
    backoffMs: 1000,
  };
}
