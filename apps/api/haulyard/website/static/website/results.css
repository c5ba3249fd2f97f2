.results-heading,
.results-columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px 24px;
  align-items: start;
}

.results-heading h1 {
  font-size: clamp(22px, 3vw, 28px);
}

.results-summary h2 {
  font-size: 17px;
}

.sort-links {
  display: flex;
  flex-wrap: wrap;
  gap: 0 18px;
}

.sort-links a {
  padding-block: 10px;
  color: var(--text-secondary);
  font-size: 14px;
  white-space: nowrap;
  text-decoration: none;
}

.sort-links a:hover,
.sort-links a[aria-current] {
  color: var(--link);
}

.filters > summary {
  width: 100%;
}

.filters > form {
  margin-top: 12px;
  padding: 16px;
}

/* The button stays in reach in a form that is taller than the window. */
.filters > form > button {
  position: sticky;
  bottom: 12px;
}

.field-pairs {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 12px 8px;
}

.field-pairs .field :is(input, select) {
  min-height: 44px;
  padding: 8px 10px;
}

.filters fieldset {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

.filters legend {
  width: 100%;
  padding: 14px 0 6px;
  border-top: 1px solid var(--divider);
  color: var(--text-secondary);
  font-size: 12px;
  letter-spacing: 0.5px;
  text-transform: uppercase;
}

.filters fieldset summary {
  padding-block: 8px;
  color: var(--link);
  font-size: 14px;
  cursor: pointer;
}

.checkbox {
  display: flex;
  gap: 10px;
  align-items: center;
  min-height: 36px;
  cursor: pointer;
}

.checkbox input {
  flex: none;
  width: 18px;
  height: 18px;
  margin: 0;
  accent-color: var(--accent);
}

.checkbox span {
  margin-left: auto;
  color: var(--text-secondary);
  font-size: 13px;
}

@media (width >= 900px) {
  .results-heading {
    grid-template-columns: 1fr 480px;
    align-items: center;
  }

  .results-columns {
    grid-template-columns: 300px minmax(0, 1fr);
  }

  /* A browser without ::details-content keeps the Filters button. */
  @supports selector(::details-content) {
    .filters::details-content {
      content-visibility: visible;
    }

    .filters > summary {
      display: none;
    }

    .filters > form {
      margin-top: 0;
    }
  }
}
