body {
  background: #05070a;
}

/* Text takes its direction from the app's language, as on a phone, not from its first letter. */
[dir='auto'] {
  direction: inherit;
}

/* Modals are appended to the body. In a wide window, this confines them to the phone frame. */
@media (min-width: 820px) {
  body > div:has([aria-modal='true']):not(#root) {
    position: fixed;
    top: 50%;
    left: calc(50% - 391px);
    width: 390px;
    height: min(844px, 100% - 32px);
    transform: translateY(-50%);
    border-radius: 36px;
    overflow: hidden;
  }
}
