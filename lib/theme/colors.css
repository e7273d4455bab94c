/* Generated from colors.ts by `npm run generate:theme`. */
@layer theme {
  :root {
    @variant light {
      --color-background: #f2f2f5;
      --color-card: #ffffff;
      --color-field: #f2f2f5;
      --color-muted: #e7e7ec;
      --color-thumb: #ffffff;
      --color-border: #e4e4e9;
      --color-foreground: #1b1b20;
      --color-secondary: #62626e;
      --color-backdrop: #00000080;
      --color-brand: #ffc53d;
      --color-brand-edge: #c98f00;
      --color-on-brand: #1b1b20;
      --color-brand-tint: #fff1c9;
      --color-brand-text: #6b4a00;
      --color-brand-inverse: #ffc53d;
      --color-orange-solid: #c2500f;
      --color-orange-tint: #fdebdd;
      --color-orange-text: #96400c;
      --color-green-solid: #17804a;
      --color-green-tint: #ddf2e5;
      --color-green-text: #12653a;
      --color-pink-solid: #c9326f;
      --color-pink-tint: #fce4ed;
      --color-pink-text: #9b2254;
      --color-blue-solid: #1f6fd0;
      --color-blue-tint: #e0edfc;
      --color-blue-text: #1756a3;
      --color-violet-solid: #7c4ddb;
      --color-violet-tint: #ede6fc;
      --color-violet-text: #5c34ad;
      --color-teal-solid: #0c7c84;
      --color-teal-tint: #d9f0f1;
      --color-teal-text: #096067;
      --color-red-solid: #cf2f36;
      --color-red-tint: #fde4e4;
      --color-red-text: #a11f26;
    }
    @variant dark {
      --color-background: #141418;
      --color-card: #212127;
      --color-field: #2c2c34;
      --color-muted: #2c2c34;
      --color-thumb: #45454f;
      --color-border: #32323a;
      --color-foreground: #f6f6f8;
      --color-secondary: #a5a5b1;
      --color-backdrop: #000000a6;
      --color-brand: #ffc53d;
      --color-brand-edge: #c98f00;
      --color-on-brand: #1b1b20;
      --color-brand-tint: #3d3317;
      --color-brand-text: #ffd873;
      --color-brand-inverse: #6b4a00;
      --color-orange-solid: #f0904f;
      --color-orange-tint: #3d2b21;
      --color-orange-text: #f8b184;
      --color-green-solid: #4cc486;
      --color-green-tint: #1f352a;
      --color-green-text: #86dcad;
      --color-pink-solid: #ee76a5;
      --color-pink-tint: #3d2531;
      --color-pink-text: #f6a5c5;
      --color-blue-solid: #62a4f2;
      --color-blue-tint: #212f44;
      --color-blue-text: #98c5f9;
      --color-violet-solid: #a988f2;
      --color-violet-tint: #302946;
      --color-violet-text: #c6aff9;
      --color-teal-solid: #45bcc4;
      --color-teal-tint: #1d3437;
      --color-teal-text: #84d6db;
      --color-red-solid: #f2777c;
      --color-red-tint: #402528;
      --color-red-text: #f8a6a9;
    }
  }
}
