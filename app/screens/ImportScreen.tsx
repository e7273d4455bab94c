import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { CsvStep } from "@/components/importing/CsvStep"
import { PlanStep } from "@/components/importing/PlanStep"
import { ResultStep } from "@/components/importing/ResultStep"
import { SourceStep } from "@/components/importing/SourceStep"
import { useImportFlow, type ImportFlow } from "@/components/importing/useImportFlow"
import { ScreenHeader } from "@/components/navigation/ScreenHeader"
import { Banner } from "@/components/ui/Banner"
import { ProgressDialog } from "@/components/ui/ProgressDialog"
import { Screen } from "@/components/ui/Screen"
import { getErrorMessage } from "@/lib/errors/errorMessage"

function CurrentStep({ flow }: { flow: ImportFlow }) {
  const { source, plan, report } = flow
  if (report) return <ResultStep report={report} onPickFiles={flow.pickFiles} />
  if (source && plan) return <PlanStep flow={flow} source={source} plan={plan} />
  if (source?.type === "csv") return <CsvStep flow={flow} source={source} />
  return <SourceStep onPickFiles={flow.pickFiles} />
}

export function ImportScreen() {
  const { t } = useTranslation()
  const flow = useImportFlow()
  const { readingJob, writingJob } = flow
  const error = readingJob.error ?? writingJob.error
  const total = flow.plan?.memoCount ?? 0
  return (
    <Screen>
      <ScreenHeader title={t("importing.title")} tipsScreenId="import" />
      {error && (
        <View className="px-4 pb-2">
          <Banner isError icon={TriangleAlert} message={getErrorMessage(error, t)} />
        </View>
      )}
      <CurrentStep flow={flow} />
      <ProgressDialog
        job={readingJob}
        title={t("importing.reading")}
        message={t("importing.readingMessage")}
        fraction={readingJob.progress}
      />
      <ProgressDialog
        job={writingJob}
        title={t("importing.writing")}
        message={t("importing.writingMessage", {
          done: Math.round((writingJob.progress ?? 0) * total),
          total,
        })}
        fraction={writingJob.progress}
      />
    </Screen>
  )
}
