@import 'tailwindcss';
@import 'uniwind';

/* One family per weight: Android cannot pick a weight from fonts loaded at run time. */
@theme {
  --font-regular: 'Inter-Regular';
  --font-emphasis: 'Inter-Medium';
  --font-strong: 'Inter-Bold';
}

@layer theme {
  :root {
    @variant light {
      --color-page: #fcfcfc;
      --color-card: #efefef;
      --color-ink: #0a0a0a;
      --color-muted: #63686b;
      --color-line: #d8dbdf;
      --color-good: #166534;
      --color-due: #92400e;
      --color-overdue: #b91c1c;
    }

    @variant dark {
      --color-page: #1a1c20;
      --color-card: #262931;
      --color-ink: #fafafa;
      --color-muted: #a3a6aa;
      --color-line: #393c49;
      --color-good: #4ade80;
      --color-due: #fbbf24;
      --color-overdue: #f87171;
    }
  }
}
