.listing-heading {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 6px;
}

.listing-heading h1 {
  font-size: clamp(24px, 3.2vw, 36px);
  line-height: 1.2;
}

.listing-heading nav a {
  padding-block: 13px;
  color: inherit;
  text-decoration: none;
}

.listing-heading nav a:hover {
  color: var(--link);
}

.listing-columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px 24px;
  align-items: start;
}

.listing-price {
  color: var(--accent-text);
  font-size: 32px;
  line-height: 42px;
}

.contact-buttons .button {
  flex: 1 1 0;
  padding-inline: 8px;
}

.contact-buttons .call-button {
  flex-basis: 100%;
}

#enquiry {
  scroll-margin-top: 16px;
}

.gallery-slides {
  display: flex;
  overflow-x: auto;
  border-radius: 18px;
  background: var(--card);
  scroll-snap-type: x mandatory;
  scrollbar-width: none;
}

.gallery-slides > * {
  flex: none;
  width: 100%;
  aspect-ratio: 3 / 2;
  overflow: hidden;
  /* A thumbnail's link changes the slide and leaves the page at its top. */
  scroll-margin-top: 100vh;
  scroll-snap-align: start;
}

.gallery-slides img {
  display: block;
  width: 100%;
  aspect-ratio: 3 / 2;
  object-fit: contain;
}

.gallery-slides .landscape-photo {
  object-fit: cover;
}

.gallery-placeholder {
  padding-inline: 20%;
  opacity: 0.4;
}

.gallery-thumbnails {
  display: flex;
  gap: 8px;
  margin-top: 8px;
  overflow-x: auto;
  scrollbar-width: thin;
}

.gallery-thumbnails a {
  position: relative;
  flex: none;
}

.gallery-thumbnails img {
  display: block;
  width: 96px;
  height: 64px;
  border-radius: 10px;
  object-fit: cover;
}

.video-thumbnail::after {
  content: "Video";
  position: absolute;
  bottom: 4px;
  left: 4px;
  padding: 0 8px;
  border-radius: 999px;
  background: rgb(10 14 20 / 80%);
  color: var(--text);
  font-size: 12px;
}

.specifications {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 280px), 1fr));
  gap: 0 32px;
  margin: 0;
}

.specifications div {
  display: flex;
  gap: 16px;
  justify-content: space-between;
  padding-block: 10px;
  border-top: 1px solid var(--divider);
}

.specifications dt {
  flex: none;
  max-width: 60%;
  color: var(--text-secondary);
}

.specifications dd {
  min-width: 0;
  margin: 0;
  font-weight: 600;
  text-align: right;
}

@media (width >= 900px) {
  .listing-columns {
    grid-template-areas:
      "gallery offer"
      "gallery enquiry"
      "details enquiry";
    grid-template-rows: auto auto 1fr;
    grid-template-columns: minmax(0, 1fr) 360px;
  }

  .gallery {
    grid-area: gallery;
  }

  .listing-offer {
    grid-area: offer;
  }

  /* The form is beside the button at this width. */
  .message-button {
    display: none;
  }

  .listing-details {
    grid-area: details;
  }

  #enquiry {
    grid-area: enquiry;
  }
}
