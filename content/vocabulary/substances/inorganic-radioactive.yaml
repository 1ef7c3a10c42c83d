families: [radiation]
classes:
  - id: radioactive-substances
    label: substances radioactives
    links:
      RG-6: substances radioactives naturelles ou artificielles
      RA-20: Travaux exposant à l'action des rayonnements ionisants
entries:
  - name: substances radioactives
    synonyms:
      [
        radionucléides,
        radioéléments,
        radio-isotopes,
        sources radioactives,
        déchets radioactifs,
        minerais radioactifs,
        radiopharmaceutiques,
        combustible nucléaire,
        radioactive substances,
      ]
    classes: [radioactive-substances]
  - name: radon
    cas: { 10043-92-2: pubchem, 14859-67-7: sandre }
    synonyms: [radon 222]
    classes: [radioactive-substances]
  - name: radium
    cas: { 7440-14-4: tsca, 13982-63-3: sandre, 15262-20-1: sandre, 15623-45-7: sandre }
    synonyms: [radium 226, radium 228, radium 223]
    classes: [radioactive-substances]
  - name: uranium
    cas: { 7440-61-1: clp, 15117-96-1: sandre, 13966-29-5: sandre }
    synonyms:
      [
        uranium 238,
        uranium 235,
        uranium 234,
        uranium appauvri,
        uranium enrichi,
        minerai d'uranium,
        pechblende,
      ]
    classes: [radioactive-substances]
  - name: dioxyde d'uranium
    cas: { 1344-57-6: tsca }
    synonyms: [oxyde d'uranium, UO2, uranium dioxide]
    classes: [radioactive-substances]
  - name: trioxyde d'uranium
    cas: { 1344-58-7: tsca }
    synonyms: [uranium trioxide]
    classes: [radioactive-substances]
  - name: octaoxyde de triuranium
    cas: { 1344-59-8: tsca }
    synonyms: [yellowcake, U3O8, triuranium octoxide]
    classes: [radioactive-substances]
  - name: tétrafluorure d'uranium
    cas: { 10049-14-6: tsca }
    synonyms: [UF4, uranium tetrafluoride]
    classes: [radioactive-substances, inorganic-fluorides]
  - name: hexafluorure d'uranium
    synonyms: [UF6, uranium hexafluoride]
    classes: [radioactive-substances, inorganic-fluorides]
  - name: nitrate d'uranyle
    cas: { 10102-06-4: tsca }
    synonyms: [uranyl nitrate]
    classes: [radioactive-substances]
  - name: acétate d'uranyle
    cas: { 541-09-3: tsca }
    synonyms: [uranyl acetate]
    classes: [radioactive-substances]
  - name: thorium
    cas: { 7440-29-1: sandre, 14269-63-7: sandre, 14274-82-9: sandre }
    synonyms: [thorium 232, thorium 230, thorium 228, électrodes thoriées]
    classes: [radioactive-substances]
  - name: dioxyde de thorium
    cas: { 1314-20-1: tsca }
    synonyms: [thorine, thorium dioxide]
    classes: [radioactive-substances]
  - name: nitrate de thorium
    cas: { 13823-29-5: tsca }
    synonyms: [thorium nitrate]
    classes: [radioactive-substances]
  - name: plutonium
    synonyms: [MOX]
    classes: [radioactive-substances]
  - name: plutonium 238
    cas: { 13981-16-3: sandre }
    classes: [radioactive-substances]
  - name: plutonium 239
    cas: { 15117-48-3: sandre }
    classes: [radioactive-substances]
  - name: plutonium 240
    cas: { 14119-33-6: sandre }
    classes: [radioactive-substances]
  - name: américium 241
    cas: { 86954-36-1: sandre }
    classes: [radioactive-substances]
  - name: polonium 210
    cas: { 13981-52-7: sandre }
    classes: [radioactive-substances]
  - name: tritium
    cas: { 10028-17-8: sandre }
    synonyms: [eau tritiée]
    classes: [radioactive-substances]
  - name: carbone 14
    cas: { 14762-75-5: sandre }
    synonyms: [carbon-14]
    classes: [radioactive-substances]
  - name: césium 137
    cas: { 10045-97-3: sandre }
    classes: [radioactive-substances]
  - name: césium 134
    cas: { 13967-70-9: sandre }
    classes: [radioactive-substances]
  - name: strontium 90
    cas: { 10098-97-2: sandre }
    classes: [radioactive-substances]
  - name: cobalt 60
    cas: { 10198-40-0: sandre }
    classes: [radioactive-substances]
  - name: cobalt 57
    cas: { 13981-50-5: sandre }
    classes: [radioactive-substances]
  - name: iode 131
    cas: { 10043-66-0: sandre }
    synonyms: [iode radioactif, iodine-131]
    classes: [radioactive-substances]
  - name: iode 125
    cas: { 14158-31-7: sandre }
    synonyms: [iodine-125]
    classes: [radioactive-substances]
  - name: iode 123
    cas: { 15715-08-9: sandre }
    synonyms: [iodine-123]
    classes: [radioactive-substances]
  - name: technétium 99
    cas: { 14133-76-7: sandre }
    synonyms: [technétium 99m]
    classes: [radioactive-substances]
  - name: thallium 201
    cas: { 15064-65-0: sandre }
    classes: [radioactive-substances]
  - name: indium 111
    cas: { 15750-15-9: sandre }
    classes: [radioactive-substances]
  - name: gallium 67
    cas: { 14119-09-6: sandre }
    classes: [radioactive-substances]
  - name: yttrium 90
    cas: { 10098-91-6: sandre }
    classes: [radioactive-substances]
  - name: iridium 192
    classes: [radioactive-substances]
