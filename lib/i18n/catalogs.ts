import type { Language } from "./languages"
import de from "./locales/de.json"
import { en } from "./locales/en"
import es from "./locales/es.json"
import fr from "./locales/fr.json"
import ja from "./locales/ja.json"

/** Plural keys differ by language, so a test checks their agreement instead of a type. */
export const CATALOGS = { de, en, es, fr, ja } satisfies Record<Language, object>
