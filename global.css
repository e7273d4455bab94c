@import "tailwindcss" source(none);
@import "uniwind";
@import "./lib/theme/colors.css";

@source "./app";
@source "./components";
@source "./dev/services";

@theme {
  --font-sans: "Inter";

  --text-display: 34px;
  --text-display--line-height: 40px;
  --text-title: 26px;
  --text-title--line-height: 32px;
  --text-heading: 20px;
  --text-heading--line-height: 26px;
  --text-body: 16px;
  --text-body--line-height: 24px;
  --text-label: 14px;
  --text-label--line-height: 20px;
  --text-caption: 12px;
  --text-caption--line-height: 16px;

  --radius-badge: 8px;
  --radius-control: 12px;
  --radius-card: 20px;
  --radius-sheet: 28px;

  --container-readable: 720px;
}
