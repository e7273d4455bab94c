import cluster10 from "@/assets/clusters/10.png"
import cluster100 from "@/assets/clusters/100.png"
import cluster1000 from "@/assets/clusters/1000.png"
import cluster2 from "@/assets/clusters/2.png"
import cluster20 from "@/assets/clusters/20.png"
import cluster3 from "@/assets/clusters/3.png"
import cluster4 from "@/assets/clusters/4.png"
import cluster5 from "@/assets/clusters/5.png"
import cluster50 from "@/assets/clusters/50.png"
import cluster6 from "@/assets/clusters/6.png"
import cluster7 from "@/assets/clusters/7.png"
import cluster8 from "@/assets/clusters/8.png"
import cluster9 from "@/assets/clusters/9.png"

const IMAGES_BY_MIN_COUNT = [
  [2, cluster2],
  [3, cluster3],
  [4, cluster4],
  [5, cluster5],
  [6, cluster6],
  [7, cluster7],
  [8, cluster8],
  [9, cluster9],
  [10, cluster10],
  [20, cluster20],
  [50, cluster50],
  [100, cluster100],
  [1000, cluster1000],
] as const

/** Clusters are images, because react-native-maps misdraws custom marker views on Android. */
export function getClusterImage(memoCount: number): typeof cluster2 | undefined {
  return IMAGES_BY_MIN_COUNT.findLast(([minCount]) => minCount <= memoCount)?.[1]
}
