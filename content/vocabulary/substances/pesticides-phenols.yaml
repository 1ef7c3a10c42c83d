families: [pesticides]
classes:
  - id: dinitrophenols
    label: dérivés nitrés du phénol
    links:
      RG-14: dérivés nitrés du phénol
      RA-13: dérivés nitrés du phénol
  - id: pentachlorophenols
    label: pentachlorophénol et pentachlorophénates
    links:
      RG-14: emploi du pentachlorophénol, des pentachlorophénates
      RA-13: le pentachlorophénol et les pentachlorophénates
      RA-13bis: préparations associant pentachlorophénol (ou pentachlorophénates) avec du lindane
  - id: halogenated-hydroxybenzonitriles
    label: dérivés halogénés de l'hydroxybenzonitrile
    links:
      RG-14: dérivés halogénés de l'hydroxybenzonitrile
      RA-13: dérivés halogénés de l'hydroxybenzonitrile
entries:
  - name: 2,3-dinitrophénol
    cas: { 66-56-8: clp }
    classes: [dinitrophenols]
  - name: 2,5-dinitrophénol
    cas: { 329-71-5: clp }
    classes: [dinitrophenols]
  - name: 2,6-dinitrophénol
    cas: { 573-56-8: clp }
    classes: [dinitrophenols]
  - name: 3,4-dinitrophénol
    cas: { 577-71-9: clp }
    classes: [dinitrophenols]
  - name: dinitrophénol
    cas: { 25550-58-7: clp, 71629-74-8: clp }
    synonyms: [dérivés nitrés du phénol]
    classes: [dinitrophenols, pesticides]
  - name: 2,4-dinitrophénol
    cas: { 51-28-5: sandre }
    synonyms: [DNP, '2,4-DNP']
    classes: [dinitrophenols, pesticides]
  - name: 2,4-dinitrophénate de sodium
    cas: { 1011-73-0: tsca }
    synonyms: ['sodium 2,4-dinitrophenolate']
    classes: [dinitrophenols, pesticides]
  - name: dinitro-orthocrésol
    cas: { 534-52-1: sandre }
    synonyms:
      [
        DNOC,
        '4,6-dinitro-o-crésol',
        dinitrocrésol,
        '2-méthyl-4,6-dinitrophénol',
        '3,5-dinitro-2-hydroxytoluène',
      ]
    classes: [dinitrophenols, pesticides, skin-sensitisers]
  - name: dinosèbe
    cas: { 88-85-7: sandre }
    synonyms: [dinoseb, DNBP, '2-sec-butyl-4,6-dinitrophénol']
    classes: [dinitrophenols, pesticides]
  - name: acétate de dinosèbe
    cas: { 2813-95-8: sandre }
    synonyms: [dinoseb acetate]
    classes: [dinitrophenols, pesticides]
  - name: dinoterbe
    cas: { 1420-07-1: sandre }
    synonyms: [dinoterb, '2-tert-butyl-4,6-dinitrophénol']
    classes: [dinitrophenols, pesticides]
  - name: acétate de dinoterbe
    cas: { 3204-27-1: sandre }
    synonyms: [dinoterb acetate]
    classes: [dinitrophenols, pesticides]
  - name: acétate de médinoterbe
    cas: { 2487-01-6: clp }
    synonyms: [medinoterb acetate]
    classes: [dinitrophenols, pesticides]
  - name: dinosame
    cas: { 4097-36-3: clp }
    synonyms: [dinosam]
    classes: [dinitrophenols, pesticides]
  - name: dinex
    cas: { 131-89-5: clp }
    classes: [dinitrophenols, pesticides]
  - name: binapacryl
    cas: { 485-31-4: clp }
    classes: [dinitrophenols, fungicides, pesticides]
  - name: dinobuton
    cas: { 973-21-7: sandre }
    classes: [dinitrophenols, fungicides, pesticides]
  - name: dinocap
    cas: { 39300-45-3: sandre }
    synonyms: [Karathane]
    classes: [dinitrophenols, fungicides, pesticides, skin-sensitisers]
  - name: meptyldinocap
    cas: { 131-72-6: sandre }
    classes: [dinitrophenols, fungicides, pesticides]
  - name: pentachlorophénol
    cas: { 87-86-5: sandre }
    synonyms: [PCP]
    classes: [pentachlorophenols, fungicides, pesticides]
  - name: pentachlorophénate de sodium
    cas: { 131-52-2: clp }
    synonyms: [pentachlorophénolate de sodium, sodium pentachlorophenate]
    classes: [pentachlorophenols, fungicides, pesticides]
  - name: pentachlorophénate de potassium
    cas: { 7778-73-6: clp }
    synonyms: [pentachlorophénolate de potassium, potassium pentachlorophenate]
    classes: [pentachlorophenols, fungicides, pesticides]
  - name: bromoxynil
    cas: { 1689-84-5: sandre }
    synonyms: ['3,5-dibromo-4-hydroxybenzonitrile']
    classes: [halogenated-hydroxybenzonitriles, pesticides, skin-sensitisers]
  - name: octanoate de bromoxynil
    cas: { 1689-99-2: sandre }
    synonyms: [bromoxynil octanoate]
    classes: [halogenated-hydroxybenzonitriles, pesticides, skin-sensitisers]
  - name: heptanoate de bromoxynil
    cas: { 56634-95-8: sandre }
    synonyms: [bromoxynil heptanoate]
    classes: [halogenated-hydroxybenzonitriles, pesticides, skin-sensitisers]
  - name: ioxynil
    cas: { 1689-83-4: sandre }
    synonyms: ['4-hydroxy-3,5-diiodobenzonitrile', Totril]
    classes: [halogenated-hydroxybenzonitriles, pesticides]
  - name: octanoate d'ioxynil
    cas: { 3861-47-0: sandre }
    synonyms: [ioxynil octanoate]
    classes: [halogenated-hydroxybenzonitriles, pesticides, skin-sensitisers]
