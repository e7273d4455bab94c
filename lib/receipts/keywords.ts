import { normalizeSearchText } from "@/lib/search/normalization"

const ENGLISH_KEYWORDS = {
  total: "total, due, balance, payable, to pay, to be paid, nett",
  subtotal: "subtotal, sub total, sub-total, excl, excluding, before, qty",
  /** Marks a total that mentions what it includes, as in "Total incl. VAT". */
  inclusive: "inc, incl, including, inclusive, with, after, rounded",
  tax: "tax, taxes, taxable, vat, gst, hst, pst",
  adjustment: "rounding, tip, gratuity, service, surcharge",
  discount: "discount, discounts, saving, savings, save, saved, coupon, coupons",
  cash: "cash, tender, tendered, tend, received",
  payment:
    "card, credit, debit, visa, master, mastercard, amex, discover, contactless, payment, paid, amount, charged, sale",
  change: "change, cash back, cashback, cash out",
  unrelated: "points, rewards, suggested, remaining, available, spend, spent, new balance",
  heading: "receipt, invoice, welcome, thank, thanks, copy, feedback, survey, tel",
}

export type KeywordKind = keyof typeof ENGLISH_KEYWORDS

const KEYWORDS_BY_LANGUAGE: Record<string, Record<KeywordKind, string>> = {
  en: ENGLISH_KEYWORDS,
  de: {
    total: "summe, gesamt, gesamtsumme, gesamtbetrag, endbetrag, endsumme, zahlen",
    subtotal: "zwischensumme, netto, nettobetrag",
    inclusive: "inkl",
    tax: "mwst, ust, steuer",
    adjustment: "rundung, trinkgeld",
    discount: "rabatt, ersparnis, gespart",
    cash: "bar, bargeld, barzahlung, gegeben",
    payment: "karte, kartenzahlung, kreditkarte, girocard, ec, betrag",
    change: "rückgeld, zurück, wechselgeld, auszahlung",
    unrelated: "punkte, guthaben",
    heading: "kassenbon, quittung, rechnung, beleg, willkommen",
  },
  fr: {
    total: "à payer, montant dû, montant ttc",
    subtotal: "sous-total, sous total, ht, h.t",
    inclusive: "ttc",
    tax: "tva, t.v.a, tps, tvq",
    adjustment: "arrondi, pourboire",
    discount: "remise, remises, réduction, économies",
    cash: "espèces, espèce, reçu",
    payment: "carte, cb, montant, règlement",
    change: "rendu, monnaie, à rendre",
    unrelated: "cagnotte, solde, éligible, reste",
    heading: "ticket, facture, bienvenue, duplicata",
  },
  es: {
    total: "a pagar",
    subtotal: "base, sin iva",
    inclusive: "incluido, incluidos, con",
    tax: "iva, i.v.a, impuesto, impuestos",
    adjustment: "redondeo, propina",
    discount: "descuento, descuentos, ahorro",
    cash: "efectivo, entregado, entrega",
    payment: "tarjeta, importe, pago",
    change: "cambio, vuelto, devolución, devolver",
    unrelated: "puntos, saldo, sugerida",
    heading: "factura, recibo, bienvenido, bienvenidos",
  },
  ja: {
    total: "合計, 総計, 総額, 会計, 買上計, 請求, 領収金額, 現計",
    subtotal: "小計, 税抜",
    inclusive: "税込",
    tax: "税, 対象",
    adjustment: "端数",
    discount: "値引, 割引",
    cash: "預, 現金",
    payment: "クレジット, カード, 電子マネー, 支払",
    change: "釣, おつり",
    unrelated: "点数, ポイント, 残高, 番号",
    heading: "領収, レシート, ありがと, 電話",
  },
}

/** Japanese labels are often letter-spaced, as in "合 計". */
const JAPANESE_SPACING_PATTERN = /(?<=[\u3040-\u9fff])\s+(?=[\u3040-\u9fff])/g
/** So are headline labels in Latin letters, as in "T O T A L". */
const LATIN_SPACING_PATTERN = /\b(?:[a-z] ){2,}[a-z]\b/g

const patternsByKind = new Map<KeywordKind, RegExp>()

/** Matches the whole word, also with the characters that recognizers mistake for its letters. */
function createWordSource(keyword: string): string {
  return `(?<![a-z])${keyword.replace(/[il]/g, "[il1]").replaceAll("o", "[o0]")}(?![a-z])`
}

function createKeywordPattern(kind: KeywordKind): RegExp {
  const alternatives = Object.values(KEYWORDS_BY_LANGUAGE)
    .flatMap(keywords => normalizeSearchText(keywords[kind]).replaceAll(".", "\\.").split(", "))
    .map(keyword => (/^[a-z]/.test(keyword) ? createWordSource(keyword) : keyword))
  return new RegExp(alternatives.join("|"))
}

/** Returns the form of a row that `hasKeyword` expects. */
export function normalizeLabel(text: string): string {
  return normalizeSearchText(text)
    .replace(JAPANESE_SPACING_PATTERN, "")
    .replace(LATIN_SPACING_PATTERN, word => word.replaceAll(" ", ""))
}

export function hasKeyword(label: string, kind: KeywordKind): boolean {
  const pattern = patternsByKind.get(kind) ?? createKeywordPattern(kind)
  patternsByKind.set(kind, pattern)
  return pattern.test(label)
}
