# One work list is spread over two grid rows. The notes are diagnostic conditions.
# The list items of column A have no marker.
tableId: RG-24
hash: 362d8a2563a2af5b87e1a56b19f5845faa5b09999c5a5088dcc88f92de18deef
splitBefore:
  A2: [tableau de fièvre, tableau pseudo-grippal, tableau pseudo-typhoïdique]
  A3: [monoarthrite, bronchite, réaction, formes]
  A4:
    - arthrite séreuse
    - orchite
    - bronchite
    - hépatite
    - anémie
    - néphrite
    - endocardite
    - réaction
    - manifestations cutanées
    - manifestations psychopathologiques
rows:
  - works: C2:C3
    rows:
      - { rows: [2-3], condition: notes.1 }
      - { rows: [4], condition: notes.2 }
