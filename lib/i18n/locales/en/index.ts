import { common, commonErrors, failures } from "./common"
import { editor, editorTips } from "./editor"
import { filter, filterTips } from "./filter"
import { memos, memoTips, selection } from "./memos"
import { money, moneyErrors, moneyTips } from "./money"
import { about, moreTips, more, settings } from "./more"
import { tagErrors, tags, tagTips } from "./tags"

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
  /** Keyed by the code of a `ValidationError`. */
  errors: {
    ...commonErrors,
    ...moneyErrors,
    ...tagErrors,
  },
  /** Keyed by screen id. */
  tips: {
    ...moreTips,
    ...editorTips,
    ...filterTips,
    ...memoTips,
    ...moneyTips,
    ...tagTips,
  },
}

export type Catalog = typeof en
