import { attachments, attachmentErrors, attachmentTips } from "./attachments"
import { backup, storage, backupErrors, backupTips } from "./backup"
import { calendar, calendarTips } from "./calendar"
import { drawing, recorder, recognition, captureErrors, captureTips } from "./capture"
import { common, commonErrors, failures } from "./common"
import { compare, revisions, compareErrors, compareTips } from "./compare"
import { editor, editorTips } from "./editor"
import { exporting, exportErrors, exportTips } from "./exporting"
import { filter, filterTips } from "./filter"
import { importing, importErrors, importTips } from "./importing"
import { location, map, locationErrors, locationTips } from "./location"
import { lock, lockErrors } from "./lock"
import { memos, memoTips, selection } from "./memos"
import { money, moneyErrors, moneyTips } from "./money"
import { about, moreTips, more, settings } from "./more"
import { pdf, pdfErrors, pdfTips } from "./pdf"
import { receipts, receiptTips } from "./receipts"
import { reminders, habits, reminderErrors, reminderTips } from "./reminders"
import { statistics, statisticsErrors, statisticsTips } from "./statistics"
import { tagErrors, tags, tagTips } from "./tags"
import { units } from "./units"

export const en = {
  about,
  common,
  editor,
  failures,
  filter,
  memos,
  money,
  more,
  selection,
  settings,
  tags,
  attachments,
  drawing,
  recorder,
  recognition,
  calendar,
  statistics,
  location,
  map,
  lock,
  reminders,
  habits,
  compare,
  revisions,
  pdf,
  backup,
  storage,
  exporting,
  importing,
  receipts,
  units,
  /** Keyed by the code of a `ValidationError`. */
  errors: {
    ...commonErrors,
    ...moneyErrors,
    ...attachmentErrors,
    ...captureErrors,
    ...statisticsErrors,
    ...locationErrors,
    ...lockErrors,
    ...reminderErrors,
    ...compareErrors,
    ...pdfErrors,
    ...backupErrors,
    ...exportErrors,
    ...importErrors,
    ...tagErrors,
  },
  /** Keyed by screen id. */
  tips: {
    ...moreTips,
    ...editorTips,
    ...filterTips,
    ...memoTips,
    ...moneyTips,
    ...attachmentTips,
    ...captureTips,
    ...calendarTips,
    ...statisticsTips,
    ...locationTips,
    ...reminderTips,
    ...compareTips,
    ...pdfTips,
    ...backupTips,
    ...exportTips,
    ...importTips,
    ...receiptTips,
    ...tagTips,
  },
}

export type Catalog = typeof en
