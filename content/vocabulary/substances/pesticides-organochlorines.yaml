families: [pesticides]
classes:
  - id: organochlorine-insecticides
    label: insecticides organochlorés
    links:
      RG-65: Insecticides organochlorés
      RA-44: Manipulation ou emploi habituels, dans l'activité professionnelle, de tous produits
entries:
  - name: insecticides organochlorés
    synonyms: [organochlorés, pesticides organochlorés, organochlorine insecticides]
    classes: [organochlorine-insecticides, pesticides]
  - name: lindane
    cas: { 58-89-9: ephy }
    synonyms: [gamma-HCH, gamma-hexachlorocyclohexane]
    classes: [organochlorine-insecticides, pesticides]
    links:
      RG-14: pentachlorophénol, ses homologues ou ses sels, à du lindane
      RA-13bis: préparations associant pentachlorophénol (ou pentachlorophénates) avec du lindane
  - name: hexachlorocyclohexane
    cas: { 319-84-6: tsca, 319-85-7: tsca, 319-86-8: tsca }
    synonyms: [HCH, alpha-HCH, bêta-HCH, delta-HCH]
    classes: [organochlorine-insecticides, pesticides]
  - name: DDT
    cas: { 50-29-3: clp, 789-02-6: sandre }
    synonyms: [dichlorodiphényltrichloroéthane, clofénotane, zeidane]
    classes: [organochlorine-insecticides, pesticides]
  - name: DDD
    cas: { 72-54-8: sandre }
    synonyms: [TDE, dichlorodiphényldichloroéthane]
    classes: [organochlorine-insecticides, pesticides]
  - name: aldrine
    cas: { 309-00-2: sandre }
    synonyms: [aldrin]
    classes: [organochlorine-insecticides, pesticides]
  - name: dieldrine
    cas: { 60-57-1: sandre }
    synonyms: [dieldrin]
    classes: [organochlorine-insecticides, pesticides]
  - name: endrine
    cas: { 72-20-8: sandre }
    synonyms: [endrin]
    classes: [organochlorine-insecticides, pesticides]
  - name: chlordane
    cas: { 57-74-9: sandre }
    classes: [organochlorine-insecticides, pesticides]
  - name: chlordécone
    cas: { 143-50-0: sandre }
    synonyms: [Képone, Curlone]
    classes: [organochlorine-insecticides, pesticides]
  - name: heptachlore
    cas: { 76-44-8: sandre }
    synonyms: [heptachlor]
    classes: [organochlorine-insecticides, pesticides]
  - name: endosulfan
    cas: { 115-29-7: sandre, 959-98-8: sandre, 33213-65-9: sandre }
    synonyms: [Thiodan]
    classes: [organochlorine-insecticides, pesticides]
  - name: méthoxychlore
    cas: { 72-43-5: canada }
    synonyms: [methoxychlor]
    classes: [organochlorine-insecticides, pesticides]
  - name: mirex
    cas: { 2385-85-5: sandre }
    synonyms: [perchlordécone]
    classes: [organochlorine-insecticides, pesticides]
  - name: toxaphène
    cas: { 8001-35-2: sandre }
    synonyms: [camphéchlore]
    classes: [organochlorine-insecticides, pesticides]
  - name: isobenzan
    cas: { 297-78-9: sandre }
    classes: [organochlorine-insecticides, pesticides]
  - name: dicofol
    cas: { 115-32-2: sandre }
    synonyms: [Kelthane]
    classes: [organochlorine-insecticides, pesticides]
  - name: diénochlore
    cas: { 2227-17-0: sandre }
    synonyms: [dienochlor]
    classes: [organochlorine-insecticides, pesticides]
  - name: bromocyclène
    cas: { 1715-40-8: sandre }
    synonyms: [bromociclen]
    classes: [organochlorine-insecticides, pesticides]
