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
      --color-shade: #74797d;
      --color-tint: #b9bdc3;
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
      --color-shade: #9a9ea4;
      --color-tint: #585d6a;
      --color-good: #4ade80;
      --color-due: #fbbf24;
      --color-overdue: #f87171;
    }
  }
}

/* Only the browser needs a fallback named: for Chinese, and until Inter has loaded. */
@layer utilities {
  .font-regular { @variant web { font-family: 'Inter-Regular', system-ui, sans-serif; } }
  .font-emphasis { @variant web { font-family: 'Inter-Medium', system-ui, sans-serif; } }
  .font-strong { @variant web { font-family: 'Inter-Bold', system-ui, sans-serif; } }
}
