import { useTranslation } from "react-i18next"

import { OptionSettingRow } from "@/components/settings/OptionSettingRow"
import { TEXT_ENCODINGS, type TextEncoding } from "@/lib/importing/textEncodings"
import type { ImportSource } from "@/lib/workflows/importDocuments"

import type { ImportFlow } from "./useImportFlow"

export function EncodingRow({ flow, source }: { flow: ImportFlow; source: ImportSource }) {
  const { t } = useTranslation()
  const canDetect = source.type === "csv"
  const automaticOption = { value: undefined, label: t("importing.automaticEncoding") }
  const options = TEXT_ENCODINGS.map(value => ({ value, label: t(`importing.encodings.${value}`) }))
  return (
    <OptionSettingRow<TextEncoding | undefined>
      title={t("importing.encoding")}
      options={canDetect ? [automaticOption, ...options] : options}
      value={source.encoding ?? (canDetect ? undefined : "utf-8")}
      onChange={encoding => flow.setEncoding(source, encoding)}
    />
  )
}
