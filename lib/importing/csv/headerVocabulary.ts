import { normalizeSearchText } from "@/lib/search/normalization"

/** Patterns over normalized column names. Within a term, an earlier pattern is a better match. */
const HEADER_PATTERNS = {
  date: [
    /trans(action|\.)? date|buchungs(tag|datum)|date (d')?operation|fecha (de )?operacion|利用日|取引日/,
    /\b(date|dat[ao]|day|time(stamp)?|created|period|fecha)\b|datum|日付|年月日|日時|日期|时间|날짜|일자|дата/,
  ],
  valueDate: [/valu[et]|valeur|valor|wertstellung|rentedat|\bdue\b/],
  amount: [
    /^(amount|gross|betrag|brutto|montant|importe)$/,
    /amount|\bamt\b|betrag|umsatz|montant|import[eo]|monto|bedrag|belopp|belo[bp]|kwota|castka|金額|金额|금액|сумма/,
    /\b(total|sum|summe|net|gross|value|valor|cost|price|cantidad)\b/,
  ],
  debit: [
    /debit|debet|withdraw|\bout\b|outflow|expense|spent|\bsoll\b|belastung|ausgabe|ausgang|depense|cargo|\bdebe\b|gasto|uscit|出金|引出|引き出|支払|支出|출금/,
  ],
  credit: [
    /[ck]redit|deposit|(^|paid |money )in\b|inflow|income|received|haben|gutschrift|einnahme|eingang|recette|revenu|abono|haber|ingreso|entrat|入金|預入|預け?入|預か?り|収入|收入|입금/,
  ],
  balance: [/\bbal(ance)?\b|saldo|solde|kontostand|残高|余额|잔액|остаток/],
  /** Columns that resemble a transaction's amount, currency or direction without being it. */
  secondary: [
    /foreign|original|shipping|insurance|fremd|ursprung|\b(fees?|rate|tax|vat|limit|id|no|nr|number|method|mode)\b|nummer|numero|kurs|手数料|回数/,
  ],
  currency: [/currency|\bccy\b|wahrung|devise|monn|moneda|divisa|通貨/],
  description: [
    /^(title|titel|titre|titulo|description|beschreibung der buchung)$/,
    /payee|merchant|counter ?party|partner name|empfanger|auftraggeber|begunstigte|beteiligte|beneficia|^na(me|am)\b|店名|利用先/,
    /\bdesc|libelle|concepto|narrati|particulars|details|omschrijving|historico|\b(item|te[xk]s?t|opis)\b|摘要|内容|описание/,
    /verwendungszweck|beschreibung|buchungstext|pflichtige|payer|\blabel\b/,
  ],
  note: [
    /\b(not[ae]s?|memo|comments?|remarks?)\b|notiz|kommentar|commentaire|comentario|メモ|備考|备注/,
    /verwendungszweck|\bvwz|reference|purpose|message|mededeling/,
  ],
  category: [/^([ck]ategor\w+)$/, /\b[ck]ategor|カテゴリ|大項目|分類|分类|категория/, /[ck]ategor/],
  tags: [/^(tags?|labels|schlagworter|etiquet(te|a)s|タグ)$/],
  status: [/^(status|state|statut|etat|estado)$/],
}

export type HeaderTerm = keyof typeof HEADER_PATTERNS

/** For each term that a column name matches, how well it does: 0 is best. */
export type HeaderRanks = Partial<Record<HeaderTerm, number>>

export function rankHeaderName(name: string): HeaderRanks {
  const words = normalizeSearchText(name.replace(/(?<=[a-z])(?=[A-Z])|_/g, " "))
  const ranks = Object.entries(HEADER_PATTERNS).map(
    ([term, patterns]) => [term, patterns.findIndex(pattern => pattern.test(words))] as const,
  )
  return Object.fromEntries(ranks.filter(([, rank]) => rank >= 0))
}
