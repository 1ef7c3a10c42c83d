families: [solvents, petroleum-coal]
classes:
  - id: hexane-fractions
    label: coupes pétrolières pouvant contenir de l'hexane
    links: { RG-59: produits contenant de l'hexane, RA-41: produits contenant de l'hexane }
entries:
  - name: solvants pétroliers
    synonyms:
      [
        solvants hydrocarbonés,
        hydrocarbures liquides,
        hydrocarbures aliphatiques,
        distillats de pétrole,
        coupes pétrolières,
      ]
    classes: [liquid-hydrocarbons]
  - name: white spirit
    cas: { 8052-41-3: clp }
    synonyms: [solvant Stoddard, Stoddard solvent, essence minérale, mineral spirits]
    classes: [liquid-hydrocarbons]
  - name: naphta lourd hydrodésulfuré
    cas: { 64742-82-1: clp }
    synonyms:
      [
        'naphta lourd (pétrole), hydrodésulfuré',
        white spirit ordinaire,
        hydrodesulphurized heavy naphtha,
      ]
    classes: [liquid-hydrocarbons]
  - name: naphta lourd hydrotraité
    cas: { 64742-48-9: clp }
    synonyms:
      [
        'naphta lourd (pétrole), hydrotraité',
        white spirit désaromatisé,
        white spirit sans odeur,
        hydrocarbures C9-C11,
        hydrocarbures C10-C13,
        hydrotreated heavy naphtha,
      ]
    classes: [liquid-hydrocarbons]
  - name: naphta lourd raffiné au solvant
    cas: { 64741-92-0: clp }
    synonyms: [solvent-refined heavy naphtha]
    classes: [liquid-hydrocarbons]
  - name: naphta léger hydrotraité
    cas: { 64742-49-0: clp }
    synonyms:
      ['naphta léger (pétrole), hydrotraité', hydrocarbures C6-C7, hydrotreated light naphtha]
    classes: [liquid-hydrocarbons, hexane-fractions]
  - name: naphta léger hydrodésulfuré
    cas: { 64742-73-0: clp }
    synonyms: [hydrodesulfurized light naphtha]
    classes: [liquid-hydrocarbons, hexane-fractions]
  - name: naphta léger hydrodésulfuré désaromatisé
    cas: { 92045-53-9: clp }
    classes: [liquid-hydrocarbons, hexane-fractions]
  - name: naphta léger raffiné au solvant
    cas: { 64741-84-0: clp }
    synonyms: [solvent-refined light naphtha]
    classes: [liquid-hydrocarbons, hexane-fractions]
  - name: essences spéciales
    synonyms: [essence spéciale de pétrole]
    classes: [liquid-hydrocarbons, hexane-fractions]
  - name: essence F
    synonyms: [essence à détacher]
    classes: [liquid-hydrocarbons]
  - name: éther de pétrole
    cas: { 8032-32-4: clp }
    synonyms: [ligroïne, petroleum ether]
    classes: [liquid-hydrocarbons, hexane-fractions]
  - name: naphta
    cas: { 8030-30-6: clp }
    synonyms: [naphtha, solvant naphta]
    classes: [liquid-hydrocarbons]
  - name: solvant naphta aliphatique léger
    cas: { 64742-89-8: clp }
    synonyms: [light aliphatic solvent naphtha]
    classes: [liquid-hydrocarbons, hexane-fractions]
  - name: solvant naphta aliphatique moyen
    cas: { 64742-88-7: clp }
    synonyms: [medium aliphatic solvent naphtha]
    classes: [liquid-hydrocarbons]
  - name: solvant naphta aliphatique lourd
    cas: { 64742-96-7: clp }
    synonyms: [heavy aliphatic solvent naphtha]
    classes: [liquid-hydrocarbons]
  - name: solvant naphta aromatique léger
    cas: { 64742-95-6: clp }
    synonyms:
      [
        solvant naphta aromatique léger (pétrole),
        hydrocarbures C9 aromatiques,
        light aromatic solvent naphtha,
      ]
    classes: [liquid-hydrocarbons]
  - name: solvant naphta aromatique lourd
    cas: { 64742-94-5: clp }
    synonyms:
      [
        solvant naphta aromatique lourd (pétrole),
        hydrocarbures C10 aromatiques,
        heavy aromatic solvent naphtha,
      ]
    classes: [liquid-hydrocarbons]
  - name: naphta d'alkylation
    cas: { 64741-64-6: clp, 64741-65-7: clp, 64741-66-8: clp }
    synonyms: [isoparaffines, alkylat, alkylate naphtha]
    classes: [liquid-hydrocarbons]
  - name: isoalcanes
    cas: { 70024-92-9: tsca, 68551-15-5: tsca, 68551-16-6: tsca, 68551-17-7: tsca }
    synonyms: [hydrocarbures isoparaffiniques]
    classes: [liquid-hydrocarbons]
  - name: heptane technique
    cas: { 426260-76-6: tsca }
    classes: [liquid-hydrocarbons]
  - name: distillats légers hydrotraités
    cas: { 64742-47-8: clp }
    synonyms:
      [
        'distillats légers (pétrole), hydrotraités',
        pétrole désaromatisé,
        kérosène désaromatisé,
        hydrocarbures C11-C14,
        hydrotreated light distillates,
      ]
    classes: [liquid-hydrocarbons]
  - name: distillats moyens hydrotraités
    cas: { 64742-46-7: clp }
    synonyms: ['distillats moyens (pétrole), hydrotraités', hydrotreated middle distillates]
    classes: [liquid-hydrocarbons, mineral-oils]
  - name: distillats moyens hydrodésulfurés
    cas: { 64742-80-9: clp }
    synonyms: [hydrodesulfurized middle distillates]
    classes: [liquid-hydrocarbons]
