# Photo links are fetched from public addresses only. Tests that serve photos switch this on.
STOCK_IMPORT_ALLOWS_LOOPBACK_PHOTOS = False
