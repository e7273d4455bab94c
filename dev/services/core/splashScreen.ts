export function setSplashMessage(message: string): void {
  document.getElementById("splash-message")?.replaceChildren(message)
}

export function hideSplashScreen(): void {
  document.getElementById("splash")?.remove()
}
