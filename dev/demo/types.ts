import type { Language } from '@/lib/i18n/i18n';

export interface DemoContext {
  nowMs: number;
  language: Language;
}
