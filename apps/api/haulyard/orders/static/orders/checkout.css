.order-paid {
  color: var(--success);
}

.order-failed {
  color: var(--error);
}

.order-summary {
  display: grid;
  gap: 4px;
}

.order-amount {
  color: var(--accent-text);
  font-size: 32px;
  font-weight: 700;
  line-height: 40px;
}

.account-details {
  margin: 0;
  padding-block: 6px;
}

.account-details > div {
  display: flex;
  flex-wrap: wrap;
  gap: 0 16px;
  justify-content: space-between;
  padding: 14px 0;
}

@media (width < 380px) {
  .account-details > div {
    flex-direction: column;
  }
}

.account-details > div + div {
  border-top: 1px solid var(--divider);
}

.account-details dt {
  color: var(--text-secondary);
}

.account-details dd {
  margin: 0;
  font-weight: 600;
  /* One tap selects the whole value for copying into a banking app. */
  -webkit-user-select: all;
  user-select: all;
}

.payment-reference {
  color: var(--accent-text);
  letter-spacing: 1px;
}

.checkout-steps {
  display: grid;
  gap: 10px;
  margin: 0;
  padding-left: 22px;
}

.checkout-steps strong {
  display: inline-block;
}

.checkout-steps ::marker {
  color: var(--accent-text);
  font-weight: 700;
}
