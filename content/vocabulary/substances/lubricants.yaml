families: [petroleum-coal]
classes:
  - id: mineral-oils
    label: huiles et graisses minérales ou de synthèse
    links:
      RG-36: huiles et graisses d'origine minérale ou de synthèse
      RA-25: huiles et graisses d'origine minérale ou de synthèse
  - id: unrefined-oils
    label: huiles minérales peu ou non raffinées
    links: { RG-36bis: huiles minérales peu ou non raffinées }
  - id: cutting-fluid-additives
    label: additifs des fluides de coupe aqueux
    links:
      RG-49: éthanolamines ou de produits en contenant
      RG-49bis: éthanolamines ou de produits en contenant
      RG-65: Benzisothiazoline-3-one
  - id: cracking-residue-products
    label: produits pouvant contenir des résidus de craquage
    links: { RG-36bis: résidus de craquage }
entries:
  - name: huiles minérales
    synonyms: [mineral oil, huile de pétrole]
    classes: [mineral-oils]
    links: { RG-36bis: huiles minérales peu ou non raffinées }
  - name: huile de coupe
    synonyms: [fluide de coupe, fluide d'usinage, huile d'usinage, cutting oil, metalworking fluid]
    classes: [mineral-oils, skin-sensitisers, cutting-fluid-additives, respiratory-sensitisers]
    links:
      RG-36bis: huiles minérales peu ou non raffinées
      RG-66bis: aérosols d'huile de coupe contaminée
  - name: huile entière
    synonyms: [neat oil]
    classes: [mineral-oils, skin-sensitisers]
    links:
      RG-36bis: huiles minérales peu ou non raffinées
  - name: huile soluble
    synonyms: [fluide de coupe aqueux, liquide de coupe, émulsion de coupe]
    classes: [mineral-oils, skin-sensitisers, cutting-fluid-additives, respiratory-sensitisers]
    links:
      RG-36bis: huiles minérales peu ou non raffinées
      RG-66bis: aérosols d'huile de coupe contaminée
  - name: huile de trempe
    classes: [mineral-oils]
    links: { RG-36: trempe à l'huile, RG-36bis: huiles minérales peu ou non raffinées }
  - name: brouillard d'huile
    synonyms: [aérosol d'huile, oil mist]
    links: { RG-36: brouillards d'huile minérale, RA-25: brouillards d'huile minérale }
  - name: huile moteur usagée
    synonyms: [huile de vidange, huile usagée, used engine oil]
    classes: [mineral-oils]
    links: { RG-36bis: huiles moteur usagées }
  - name: huile régénérée
    synonyms: [huile minérale régénérée]
    classes: [mineral-oils]
    links: { RG-36bis: huiles minérales régénérées }
  - name: lubrifiants
    cas: { 74869-22-0: clp }
    synonyms:
      [
        huile lubrifiante,
        huile moteur,
        huile de graissage,
        huile de boîte,
        huile de chaîne,
        lubricating oil,
      ]
    classes: [mineral-oils]
  - name: graisse lubrifiante
    cas: { 74869-21-9: clp }
    synonyms: [graisse mécanique, graisse minérale, cambouis, lubricating grease]
    classes: [mineral-oils]
  - name: huile hydraulique
    synonyms: [fluide hydraulique, liquide hydraulique]
    classes: [mineral-oils]
  - name: huile de décoffrage
    synonyms: [décoffrant]
    links: { RG-36: huiles de décoffrage du béton, RA-25: huiles de décoffrage du béton }
  - name: huile de démoulage
    synonyms: [huile d'ensimage, huile d'extension]
    classes: [mineral-oils]
    links: { RG-36bis: "huiles d'extension, d'ensimage, de démoulage" }
  - name: huile de synthèse
    cas: { 68037-01-4: tsca, 68649-11-6: tsca }
    synonyms: [huile synthétique, polyalphaoléfine]
    classes: [mineral-oils]
  - name: huile de paraffine
    cas: { 8042-47-5: tsca, 8012-95-1: sandre }
    synonyms:
      [
        huile blanche,
        huile de vaseline,
        huile minérale blanche,
        paraffine liquide,
        white mineral oil,
      ]
    classes: [mineral-oils]
  - name: vaseline
    cas: { 8009-03-8: clp }
    synonyms: [pétrolatum]
    classes: [mineral-oils]
  - name: paraffine
    cas: { 8002-74-2: tsca }
    synonyms: [cire de paraffine, paraffin wax]
    links: { RG-36: l'huile minérale ou la paraffine, RA-25: l'huile minérale ou la paraffine }
  - name: distillats paraffiniques lourds hydrotraités
    cas: { 64742-54-7: clp }
    synonyms: [hydrotreated heavy paraffinic distillates]
    classes: [mineral-oils]
  - name: distillats paraffiniques légers hydrotraités
    cas: { 64742-55-8: clp }
    synonyms: [hydrotreated light paraffinic distillates]
    classes: [mineral-oils]
  - name: distillats naphténiques lourds hydrotraités
    cas: { 64742-52-5: clp }
    synonyms: [hydrotreated heavy naphthenic distillates]
    classes: [mineral-oils]
  - name: distillats naphténiques légers hydrotraités
    cas: { 64742-53-6: clp }
    synonyms: [hydrotreated light naphthenic distillates]
    classes: [mineral-oils]
  - name: distillats paraffiniques déparaffinés au solvant
    cas: { 64742-65-0: clp, 64742-56-9: clp }
    synonyms: [solvent-dewaxed paraffinic distillates]
    classes: [mineral-oils]
  - name: distillats naphténiques déparaffinés au solvant
    cas: { 64742-63-8: clp, 64742-64-9: clp }
    synonyms: [solvent-dewaxed naphthenic distillates]
    classes: [mineral-oils]
  - name: distillats paraffiniques raffinés au solvant
    cas: { 64741-88-4: clp, 64741-89-5: clp }
    synonyms: [solvent-refined paraffinic distillates]
    classes: [mineral-oils]
  - name: distillats naphténiques raffinés au solvant
    cas: { 64741-96-4: clp, 64741-97-5: clp }
    synonyms: [solvent-refined naphthenic distillates]
    classes: [mineral-oils]
  - name: distillats lourds hydrocraqués
    cas: { 64741-76-0: clp }
    synonyms: [heavy hydrocracked distillates]
    classes: [mineral-oils]
  - name: huiles résiduelles raffinées
    cas: { 64742-01-4: clp, 64742-57-0: clp, 64742-62-7: clp }
    synonyms: [bright stock]
    classes: [mineral-oils]
  - name: huiles paraffiniques déparaffinées par catalyse
    cas: { 64742-70-7: clp, 64742-71-8: clp }
    synonyms: [catalytic dewaxed paraffin oils]
    classes: [mineral-oils]
  - name: huiles lubrifiantes neutres hydrotraitées
    cas: { 72623-85-9: clp, 72623-86-0: clp, 72623-87-1: clp }
    synonyms: [huile de base hydrotraitée]
    classes: [mineral-oils]
  - name: distillats paraffiniques non raffinés
    cas: { 64741-50-0: clp, 64741-51-1: clp }
    classes: [unrefined-oils, mineral-oils]
  - name: distillats naphténiques non raffinés
    cas: { 64741-52-2: clp, 64741-53-3: clp }
    classes: [unrefined-oils, mineral-oils]
  - name: distillats paraffiniques traités à l'acide
    cas: { 64742-20-7: clp, 64742-21-8: clp }
    classes: [unrefined-oils, mineral-oils]
  - name: distillats naphténiques traités à l'acide
    cas: { 64742-18-3: clp, 64742-19-4: clp }
    classes: [unrefined-oils, mineral-oils]
  - name: distillats paraffiniques neutralisés chimiquement
    cas: { 64742-27-4: clp, 64742-28-5: clp }
    classes: [unrefined-oils, mineral-oils]
  - name: distillats naphténiques neutralisés chimiquement
    cas: { 64742-34-3: clp, 64742-35-4: clp }
    classes: [unrefined-oils, mineral-oils]
  - name: extraits aromatiques pétroliers
    cas: { 64742-03-6: clp, 64742-04-7: clp, 64742-05-8: clp, 64742-11-6: clp }
    synonyms: [huile aromatique, distillate aromatic extracts]
    classes: [mineral-oils]
    links: { RG-36bis: extraits aromatiques pétroliers }
  - name: résidus de craquage
    cas: { 64741-62-4: clp, 64741-75-9: clp, 64741-80-6: clp, 64742-90-1: clp }
    synonyms: [huile clarifiée de craquage catalytique, résidus de vapocraquage]
    links: { RG-36bis: résidus de craquage }
  - name: fioul lourd
    cas: { 68476-33-5: clp, 68553-00-4: clp }
    synonyms: [fuel lourd, fioul résiduel, heavy fuel oil]
    classes: [cracking-residue-products]
