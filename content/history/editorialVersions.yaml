# LEGI article ids (LEGIARTI…) of versions that correct a text with no new decree.
# A version listed here is not an amendment, and yields no watch event.
[]
