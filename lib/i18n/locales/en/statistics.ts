export const statistics = {}

export const statisticsErrors = {}

export const statisticsTips = {}
