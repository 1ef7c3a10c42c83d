families: [gases, petroleum-coal]
classes:
  - id: butadiene-products
    label: gaz pouvant renfermer du 1,3-butadiène
    links: { RG-99: 'gaz de pétrole liquéfié (GPL), propane, butanes techniques' }
entries:
  - name: 1,3-butadiène
    cas: { 106-99-0: labour_code }
    synonyms: [butadiène, 'buta-1,3-diène']
    links: { RG-99: '1.3 butadiène et tous les produits en renfermant' }
  - name: gaz de pétrole liquéfié
    cas: { 68476-85-7: clp, 68476-86-8: clp }
    synonyms: [GPL, LPG, liquefied petroleum gas]
    classes: [butadiene-products]
  - name: butane
    cas: { 106-97-8: clp }
    synonyms: [n-butane, butane technique]
    classes: [butadiene-products]
  - name: isobutane
    cas: { 75-28-5: sandre }
    synonyms: [2-méthylpropane]
    classes: [butadiene-products]
  - name: propane
    cas: { 74-98-6: clp }
    classes: [butadiene-products]
  - name: hydrocarbures en C3-C4
    cas: { 68476-40-4: clp }
    classes: [butadiene-products]
