import { check, integer, sqliteTable, text } from "drizzle-orm/sqlite-core"

import { isBetween, isOneOf } from "./constraints"
import { TEMPLATES } from "./memos"
import { isCurrencyCode } from "./money"

export const THEMES = ["system", "light", "dark"] as const
export const SETTINGS_ROW_KEY = 1

export const settings = sqliteTable(
  "settings",
  {
    key: integer("key").primaryKey(),
    currency: text("currency").notNull(),
    weekStart: integer("week_start").notNull(),
    defaultTemplate: text("default_template", { enum: TEMPLATES }).notNull().default("general"),
    theme: text("theme", { enum: THEMES }).notNull().default("system"),
    // NULL follows the phone's language.
    language: text("language"),
    isLockEnabled: integer("is_lock_enabled", { mode: "boolean" }).notNull().default(false),
    lastBackupAt: integer("last_backup_at"),
  },
  table => [
    check("settings_single_row", isBetween(table.key, SETTINGS_ROW_KEY, SETTINGS_ROW_KEY)),
    check("settings_currency", isCurrencyCode(table.currency)),
    check("settings_week_start_range", isBetween(table.weekStart, 0, 6)),
    check("settings_default_template", isOneOf(table.defaultTemplate, TEMPLATES)),
    check("settings_theme", isOneOf(table.theme, THEMES)),
  ],
)
