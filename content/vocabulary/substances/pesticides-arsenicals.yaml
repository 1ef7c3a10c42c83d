families: [pesticides, metals]
entries:
  - name: pesticides arsenicaux
    synonyms: [arsenicaux, arsenical pesticides]
    classes: [inorganic-arsenic-compounds, pesticides]
    links:
      RG-20: pesticides arsenicaux
      RG-20bis: pesticides arsenicaux
  - name: arsénite de sodium
    cas: { 7784-46-5: sandre }
    synonyms: [arsénite de soude, méta-arsénite de sodium, sodium arsenite, Pyralesca]
    classes: [inorganic-arsenic-compounds, pesticides, fungicides]
  - name: arséniate de sodium
    cas: { 7631-89-2: tsca, 7778-43-0: tsca, 10048-95-0: pubchem, 13464-38-5: tsca }
    synonyms: [arséniate de soude, arséniate disodique, sodium arsenate]
    classes: [inorganic-arsenic-compounds, pesticides]
  - name: arséniate de plomb
    cas: { 7784-40-9: clp }
    synonyms: [hydrogénoarséniate de plomb, arséniate diplombique, lead arsenate]
    classes: [inorganic-arsenic-compounds, pesticides, lead-compounds]
  - name: arséniate de calcium
    cas: { 7778-44-1: tsca }
    synonyms: [calcium arsenate]
    classes: [inorganic-arsenic-compounds, pesticides]
  - name: arsénite de calcium
    cas: { 27152-57-4: pubchem }
    synonyms: [calcium arsenite]
    classes: [inorganic-arsenic-compounds, pesticides]
  - name: arséniate de cuivre
    cas: { 7778-41-8: tsca }
    synonyms: [copper arsenate]
    classes: [inorganic-arsenic-compounds, pesticides]
  - name: arsénite de cuivre
    cas: { 10290-12-7: pubchem }
    synonyms: [vert de Scheele, copper arsenite]
    classes: [inorganic-arsenic-compounds, pesticides]
  - name: acéto-arsénite de cuivre
    synonyms: [vert de Paris, vert de Schweinfurt, Paris green]
    classes: [inorganic-arsenic-compounds, pesticides]
  - name: arséniate de cuivre chromaté
    synonyms: [CCA, chromated copper arsenate]
    classes: [inorganic-arsenic-compounds, pesticides]
    links: { RA-10: Usinage de bois traités à partir d'arsenic }
  # Organic arsenic compounds: RG-20 and RA-10 cover inorganic compounds only.
  - name: diméthylarsinate de sodium
    cas: { 124-65-2: sandre }
    synonyms: [cacodylate de sodium, sodium cacodylate]
    classes: [pesticides]
  - name: acide diméthylarsinique
    cas: { 75-60-5: sandre }
    synonyms: [acide cacodylique, cacodylic acid]
    classes: [pesticides]
  - name: méthylarsonate monosodique
    cas: { 2163-80-6: pubchem }
    synonyms: [MSMA, monosodium methanearsonate]
    classes: [pesticides]
