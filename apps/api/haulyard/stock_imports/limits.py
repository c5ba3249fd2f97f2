MAX_FILE_BYTES = 20 * 1024 * 1024
MAX_ROW_COUNT = 20_000
MAX_COLUMN_COUNT = 250
# A 20,000-row sheet of 40 columns with long descriptions unpacks to about 60 MB.
MAX_UNPACKED_BYTES = 100 * 1024 * 1024
# Rows times columns of a worksheet's used range, which calamine allocates densely.
MAX_CELL_COUNT = 2_000_000
# Includes title, heading and blank rows, which do not count towards MAX_ROW_COUNT.
MAX_LINE_COUNT = 5 * MAX_ROW_COUNT
