module.exports = {
  presets: ["babel-preset-expo"],
  // The migrator needs the SQL of each migration as a string in the bundle.
  plugins: [["inline-import", { extensions: [".sql"] }]],
}
