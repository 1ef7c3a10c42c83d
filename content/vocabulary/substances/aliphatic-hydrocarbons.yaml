families: [solvents, petroleum-coal]
entries:
  - name: hexane
    cas: { 110-54-3: labour_code }
    synonyms: [n-hexane, hexane normal, hexane technique]
    classes: [liquid-hydrocarbons]
    links: { RG-59: produits contenant de l'hexane, RA-41: produits contenant de l'hexane }
  - name: pentane
    cas: { 109-66-0: labour_code }
    synonyms: [n-pentane]
    classes: [liquid-hydrocarbons]
  - name: isopentane
    cas: { 78-78-4: clp }
    synonyms: [2-méthylbutane]
    classes: [liquid-hydrocarbons]
  - name: 2-méthylpentane
    cas: { 107-83-5: clp }
    synonyms: [isohexane]
    classes: [liquid-hydrocarbons]
  - name: 3-méthylpentane
    cas: { 96-14-0: clp }
    classes: [liquid-hydrocarbons]
  - name: 2,2-diméthylbutane
    cas: { 75-83-2: clp }
    classes: [liquid-hydrocarbons]
  - name: 2,3-diméthylbutane
    cas: { 79-29-8: clp }
    classes: [liquid-hydrocarbons]
  - name: heptane
    cas: { 142-82-5: labour_code }
    synonyms: [n-heptane]
    classes: [liquid-hydrocarbons]
  - name: 2-méthylhexane
    cas: { 591-76-4: clp }
    classes: [liquid-hydrocarbons]
  - name: 3-méthylhexane
    cas: { 589-34-4: clp }
    classes: [liquid-hydrocarbons]
  - name: octane
    cas: { 111-65-9: clp }
    synonyms: [n-octane]
    classes: [liquid-hydrocarbons]
  - name: isooctane
    cas: { 540-84-1: clp }
    synonyms: ['2,2,4-triméthylpentane']
    classes: [liquid-hydrocarbons]
  - name: nonane
    cas: { 111-84-2: sandre }
    synonyms: [n-nonane]
    classes: [liquid-hydrocarbons]
  - name: décane
    cas: { 124-18-5: sandre }
    synonyms: [n-décane]
    classes: [liquid-hydrocarbons]
  - name: undécane
    cas: { 1120-21-4: sandre }
    synonyms: [n-undécane]
    classes: [liquid-hydrocarbons]
  - name: dodécane
    cas: { 112-40-3: sandre }
    synonyms: [n-dodécane]
    classes: [liquid-hydrocarbons]
  - name: isododécane
    cas: { 13475-82-6: tsca, 31807-55-3: tsca }
    synonyms: ['2,2,4,6,6-pentaméthylheptane']
    classes: [liquid-hydrocarbons]
  - name: tridécane
    cas: { 629-50-5: sandre }
    synonyms: [n-tridécane]
    classes: [liquid-hydrocarbons]
  - name: tétradécane
    cas: { 629-59-4: sandre }
    synonyms: [n-tétradécane]
    classes: [liquid-hydrocarbons]
  - name: isohexadécane
    cas: { 4390-04-9: pubchem }
    synonyms: ['2,2,4,4,6,8,8-heptaméthylnonane']
    classes: [liquid-hydrocarbons]
  - name: cyclopentane
    cas: { 287-92-3: clp }
    classes: [liquid-hydrocarbons]
  - name: méthylcyclopentane
    cas: { 96-37-7: sandre }
    classes: [liquid-hydrocarbons]
  - name: cyclohexane
    cas: { 110-82-7: labour_code }
    classes: [liquid-hydrocarbons]
  - name: méthylcyclohexane
    cas: { 108-87-2: clp }
    classes: [liquid-hydrocarbons]
  - name: éthylcyclohexane
    cas: { 1678-91-7: pubchem }
    classes: [liquid-hydrocarbons]
  - name: cyclohexène
    cas: { 110-83-8: pubchem }
    classes: [liquid-hydrocarbons]
  - name: décaline
    cas: { 91-17-8: sandre }
    synonyms: [décahydronaphtalène, decahydronaphthalene]
    classes: [liquid-hydrocarbons]
  - name: 1-hexène
    cas: { 592-41-6: pubchem }
    synonyms: [hex-1-ène]
    classes: [liquid-hydrocarbons]
  - name: 1-octène
    cas: { 111-66-0: pubchem }
    synonyms: [oct-1-ène]
    classes: [liquid-hydrocarbons]
  - name: limonène
    cas: { 5989-27-5: clp, 138-86-3: clp, 5989-54-8: clp }
    synonyms:
      [
        d-limonène,
        l-limonène,
        dipentène,
        '(R)-p-mentha-1,8-diène',
        terpènes d'orange,
        terpènes d'agrumes,
      ]
    classes: [liquid-hydrocarbons, skin-sensitisers]
  - name: terpinolène
    cas: { 586-62-9: pubchem }
    synonyms: ['p-mentha-1,4(8)-diène']
    classes: [liquid-hydrocarbons, skin-sensitisers]
