import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { SectionHeader } from "@/components/ui/SectionHeader"
import { isCompleteMapping } from "@/lib/importing/csv/csvMapping"
import type { CsvSource } from "@/lib/workflows/importDocuments"

import { CsvColumnGroup } from "./CsvColumnGroup"
import { CsvFormatGroup } from "./CsvFormatGroup"
import type { CsvMappingProps } from "./csvOptions"
import { CsvPreview } from "./CsvPreview"
import { DateOrderQuestion, DecimalSeparatorQuestion } from "./CsvQuestions"
import { EncodingRow } from "./EncodingRow"
import { StepLayout } from "./StepLayout"
import type { ImportFlow } from "./useImportFlow"

export function CsvStep({ flow, source }: { flow: ImportFlow; source: CsvSource }) {
  const { t } = useTranslation()
  const { table, mapping } = source
  const mappingProps: CsvMappingProps = {
    table,
    mapping,
    onChange: nextMapping => flow.editSource({ ...source, mapping: nextMapping }),
  }
  return (
    <StepLayout
      footer={
        <Button
          label={t("importing.csv.continue")}
          disabled={!isCompleteMapping(mapping)}
          onPress={() => flow.createPlan(source)}
        />
      }
    >
      {!mapping.dateOrder && <DateOrderQuestion {...mappingProps} />}
      {!mapping.decimalSeparator && <DecimalSeparatorQuestion {...mappingProps} />}
      <SectionHeader
        title={t("importing.preview")}
        detail={t("importing.csv.rowCount", { count: table.rows.length })}
      />
      <CsvPreview table={table} mapping={mapping} />
      <SectionHeader title={t("importing.csv.columns")} />
      <CsvColumnGroup {...mappingProps} />
      <SectionHeader title={t("importing.csv.format")} />
      <CsvFormatGroup {...mappingProps}>
        <EncodingRow flow={flow} source={source} />
      </CsvFormatGroup>
      <Button
        variant="plain"
        label={t("importing.chooseOtherFiles")}
        className="mt-2"
        onPress={flow.pickFiles}
      />
    </StepLayout>
  )
}
