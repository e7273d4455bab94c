import { expect, it } from "vitest"

import { CURRENCIES } from "./currencies"

// Stored amounts depend on these. ISO 4217 drops withdrawn currencies, so an update of
// currency-codes can too: add such a currency to `CURRENCIES`, and never remove one here.
const RELEASED_CODES_BY_EXPONENT = {
  0: "BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX UYI VND VUV XAF XOF XPF",
  2: `AED AFN ALL AMD ANG AOA ARS AUD AWG AZN BAM BBD BDT BGN BMD BND BOB BOV BRL BSD BTN BWP BYN
      BZD CAD CDF CHE CHF CHW CNY COP COU CRC CUC CUP CVE CZK DKK DOP DZD EGP ERN ETB EUR FJD FKP
      GBP GEL GHS GIP GMD GTQ GYD HKD HNL HTG HUF IDR ILS INR IRR JMD KES KGS KHR KPW KYD KZT LAK
      LBP LKR LRD LSL MAD MDL MGA MKD MMK MNT MOP MRU MUR MVR MWK MXN MXV MYR MZN NAD NGN NIO NOK
      NPR NZD PAB PEN PGK PHP PKR PLN QAR RON RSD RUB SAR SBD SCR SDG SEK SGD SHP SLE SOS SRD SSP
      STN SVC SYP SZL THB TJS TMT TOP TRY TTD TWD TZS UAH USD USN UYU UZS VED VES WST XCD XCG YER
      ZAR ZMW ZWG`,
  3: "BHD IQD JOD KWD LYD OMR TND",
  4: "CLF UYW",
}

it("keeps every released currency and its exponent", () => {
  const releasedExponents = Object.entries(RELEASED_CODES_BY_EXPONENT).flatMap(
    ([exponent, codes]) => codes.split(/\s+/).map(code => [code, Number(exponent)] as const),
  )
  const exponents = CURRENCIES.map(({ code, exponent }) => [code, exponent] as const)

  expect(Object.fromEntries(exponents)).toMatchObject(Object.fromEntries(releasedExponents))
})
