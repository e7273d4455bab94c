import type { Direction } from "@/lib/database/schema"
import { isKnownCurrency } from "@/lib/money/currencies"
import { normalizeSearchText } from "@/lib/search/normalization"

/** The first currency of a symbol applies unless the file's currency is one of the others. */
const CURRENCIES_BY_SYMBOL = new Map(
  Object.entries({
    $: "USD ARS AUD BRL CAD CLP COP DOP HKD JMD MXN NZD SGD TTD TWD UYU",
    "£": "GBP EGP GIP",
    "¥": "JPY CNY",
    // Shift_JIS has the yen sign at the code of the backslash.
    "\\": "JPY KRW",
    "€": "EUR",
    "₹": "INR",
    "₩": "KRW",
    "₽": "RUB",
    "₺": "TRY",
    "₪": "ILS",
    "₫": "VND",
    "₱": "PHP",
    "₴": "UAH",
    "₦": "NGN",
    "฿": "THB",
    円: "JPY",
    元: "CNY TWD",
    원: "KRW",
    A$: "AUD",
    AU$: "AUD",
    C$: "CAD",
    CA$: "CAD",
    HK$: "HKD",
    MX$: "MXN",
    NT$: "TWD",
    NZ$: "NZD",
    R$: "BRL",
    S$: "SGD",
    US$: "USD",
    FR: "CHF",
    FT: "HUF",
    KR: "SEK DKK ISK NOK",
    KČ: "CZK",
    R: "ZAR",
    RM: "MYR",
    RP: "IDR",
    RS: "INR LKR NPR PKR",
    ZŁ: "PLN",
  }),
)

const EXPENSE_WORD_PATTERN =
  /^(d|dr|db|dbit|debit[oe]?|debet|exp|expenses?|withdrawal|out|outflow|s|soll|ausgaben?|belastung|af|depenses?|gastos?|cargo|despesa|uscita|支出|出金)$/
const INCOME_WORD_PATTERN =
  /^(c|cr|crdt|credit[oe]?|kredit|income|deposit|refund|in|inflow|h|haben|einnahmen?|gutschrift|bij|revenus?|recettes?|ingresos?|abono|receita|entrata|収入|收入|入金)$/
const FAILED_STATUS_PATTERN =
  /^(declined|denied|failed|reverted|cancell?ed|void(ed)?|storniert|abgelehnt|annulee?|refusee?|cancelad[ao]|rechazad[ao])$/

function normalizeWord(word: string): string {
  return normalizeSearchText(word).replace(/\.$/, "")
}

/** Lists the currencies that `unit`, a code or a symbol, can stand for. */
export function listUnitCurrencies(unit: string): string[] {
  const code = unit.normalize("NFKC").toUpperCase().replace(/\.$/, "")
  return isKnownCurrency(code) ? [code] : (CURRENCIES_BY_SYMBOL.get(code)?.split(" ") ?? [])
}

export function parseDirectionWord(word: string): Direction | null {
  const normalizedWord = normalizeWord(word)
  if (EXPENSE_WORD_PATTERN.test(normalizedWord)) return "expense"
  return INCOME_WORD_PATTERN.test(normalizedWord) ? "income" : null
}

export function isFailedStatus(status: string): boolean {
  return FAILED_STATUS_PATTERN.test(normalizeWord(status))
}

/** Matches the words with which a card statement acknowledges a repayment. */
export function isCardRepayment(text: string): boolean {
  return /payment.{0,20}thank you/i.test(text)
}
