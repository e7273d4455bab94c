export const units = {
  gigabytes: "{{value, number}} GB",
  kilobytes: "{{value, number}} KB",
  megabytes: "{{value, number}} MB",
}
