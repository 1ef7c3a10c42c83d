families: [solvents]
classes:
  - id: alcohols
    label: alcools
    links: { RG-84: alcools, RA-48: alcools }
entries:
  - name: alcools
    synonyms: [solvants alcooliques, alcohols]
    classes: [alcohols]
  - name: éthanol
    cas: { 64-17-5: clp }
    synonyms:
      [
        alcool éthylique,
        alcool dénaturé,
        alcool à brûler,
        alcool ménager,
        bioéthanol,
        ethyl alcohol,
      ]
    classes: [alcohols]
  - name: solution hydroalcoolique
    synonyms: [gel hydroalcoolique]
    classes: [alcohols]
  - name: méthanol
    cas: { 67-56-1: labour_code }
    synonyms: [alcool méthylique, methyl alcohol]
    classes: [alcohols]
  - name: isopropanol
    cas: { 67-63-0: clp }
    synonyms: [alcool isopropylique, propan-2-ol, 2-propanol, IPA, isopropyl alcohol]
    classes: [alcohols]
  - name: propan-1-ol
    cas: { 71-23-8: clp }
    synonyms: [n-propanol, 1-propanol, alcool propylique]
    classes: [alcohols]
  - name: butan-1-ol
    cas: { 71-36-3: clp }
    synonyms: [butanol, n-butanol, 1-butanol, alcool butylique]
    classes: [alcohols]
  - name: butan-2-ol
    cas: { 78-92-2: clp }
    synonyms: [2-butanol, sec-butanol, alcool butylique secondaire]
    classes: [alcohols]
  - name: isobutanol
    cas: { 78-83-1: clp }
    synonyms: [2-méthylpropan-1-ol, alcool isobutylique]
    classes: [alcohols]
  - name: tert-butanol
    cas: { 75-65-0: clp }
    synonyms: [2-méthylpropan-2-ol, alcool tert-butylique, tert-butyl alcohol]
    classes: [alcohols]
  - name: pentan-1-ol
    cas: { 71-41-0: clp }
    synonyms: [1-pentanol, alcool amylique]
    classes: [alcohols]
  - name: alcool isoamylique
    cas: { 123-51-3: labour_code }
    synonyms: [3-méthylbutan-1-ol, isoamyl alcohol]
    classes: [alcohols]
  - name: 2-méthylbutan-2-ol
    cas: { 75-85-4: clp }
    synonyms: [alcool tert-amylique]
    classes: [alcohols]
  - name: hexan-1-ol
    cas: { 111-27-3: clp }
    synonyms: [1-hexanol, alcool hexylique]
    classes: [alcohols]
  - name: 4-méthylpentan-2-ol
    cas: { 108-11-2: clp }
    synonyms: [méthylisobutylcarbinol]
    classes: [alcohols]
  - name: heptan-1-ol
    cas: { 111-70-6: sandre }
    synonyms: [1-heptanol]
    classes: [alcohols]
  - name: octan-1-ol
    cas: { 111-87-5: sandre }
    synonyms: [1-octanol, alcool octylique]
    classes: [alcohols]
  - name: 2-éthylhexanol
    cas: { 104-76-7: sandre }
    synonyms: [2-éthylhexan-1-ol, 2-ethyl-1-hexanol]
    classes: [alcohols]
  - name: cyclohexanol
    cas: { 108-93-0: clp }
    classes: [alcohols]
  - name: 2-méthylcyclohexanol
    cas: { 583-59-5: pubchem }
    classes: [alcohols]
  - name: alcool benzylique
    cas: { 100-51-6: clp }
    synonyms: [benzyl alcohol, phénylméthanol]
    classes: [alcohols, skin-sensitisers]
  - name: alcool allylique
    cas: { 107-18-6: clp }
    synonyms: [allyl alcohol, prop-2-én-1-ol]
    classes: [alcohols]
  - name: alcool tétrahydrofurfurylique
    cas: { 97-99-4: clp }
    synonyms: [tetrahydrofurfuryl alcohol, THFA]
    classes: [alcohols]
  - name: 2-chloroéthanol
    cas: { 107-07-3: clp }
    synonyms: [chlorhydrine du glycol, ethylene chlorohydrin]
    classes: [alcohols]
  - name: 2,2,2-trifluoroéthanol
    cas: { 75-89-8: tsca }
    classes: [alcohols]
  - name: terpinéol
    cas: { 8000-41-7: tsca, 98-55-5: pubchem }
    synonyms: [alpha-terpinéol]
    classes: [alcohols]
