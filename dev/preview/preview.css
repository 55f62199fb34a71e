/* Stand-ins for what iOS itself draws. */

[data-testid='header-left'] {
  margin-left: 12px;
}

[data-testid='header-right'] {
  margin-right: 8px;
}

input:focus,
textarea:focus {
  outline: none;
}

/* A browser scrolls `overflow: hidden` to an input that takes focus while its sheet slides in. */
[role='dialog'],
[role='dialog'] > div {
  overflow: clip !important;
}

select,
input[type='date'] {
  min-height: 46px;
  padding: 0 12px;
  border: 1px solid light-dark(#e4e2d6, #393a3b);
  border-radius: 10px;
  background: light-dark(#f5f4ec, #303132);
  font: 16px system-ui !important;
}

.alert {
  width: 270px;
  padding: 0;
  border: 0;
  border-radius: 14px;
  background: light-dark(#f2f2f2, #2c2c2e);
  font: 13px/17px system-ui;
  text-align: center;
}

.alert::backdrop {
  background: rgb(0 0 0 / 35%);
}

.alert h2 {
  margin: 19px 16px 4px;
  font: 600 17px/22px system-ui;
}

.alert p {
  margin: 0 16px 19px;
  white-space: pre-line;
}

.alert button {
  width: 100%;
  min-height: 44px;
  border: 0;
  border-top: 1px solid light-dark(#d5d5d8, #444446);
  outline: none;
  background: none;
  color: light-dark(#0066d6, #4da3ff);
  font: 17px system-ui;
}

.alert button.cancel {
  font-weight: 600;
}

.alert button.destructive {
  color: light-dark(#d70015, #ff6961);
}
