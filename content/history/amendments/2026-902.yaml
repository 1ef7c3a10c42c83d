decree: 2026-902
effectiveOn: 2026-09-30
# Sources: article 2 of the decree; article R. 461-9 of the Social Security Code, which applies
# through article R. 751-115 of the Rural Code.
applicability:
  fr: >-
    Vaut pour un certificat médical initial établi à partir du 30 septembre 2026. Les examens
    nécessaires au diagnostic restent à fournir.
  en: >-
    Applies where the initial medical certificate is dated 30 September 2026 or later. The
    examinations needed for the diagnosis must still be supplied.
changes:
  - kind: amended
    articleIds:
      RA-5bis: LEGIARTI000054911379
    fr: >-
      Le tableau n’exige plus d’examen biologique spécifique pour confirmer les manifestations
      secondaires et tertiaires de la maladie de Lyme.
    en: >-
      The table no longer requires a specific laboratory test to confirm the secondary and tertiary
      manifestations of Lyme disease.

  - kind: amended
    articleIds:
      RA-10: LEGIARTI000054911376
    fr: >-
      Le tableau n’exige plus d’examen électrophysiologique pour confirmer la neuropathie
      périphérique ; ses autres conditions demeurent.
    en: >-
      The table no longer requires an electrophysiological test to confirm peripheral neuropathy;
      its other conditions remain.

  - kind: amended
    articleIds:
      RA-21: LEGIARTI000054911373
    fr: >-
      Le tableau n’exige plus d’examens électrophysiologiques pour les polyneuropathies et la
      neuropathie du nerf trijumeau (D), ni d’examens complémentaires pour la neuropathie optique
      rétrobulbaire (E) ; les exclusions liées à l’alcool demeurent.
    en: >-
      The table no longer requires electrophysiological tests for polyneuropathy and trigeminal
      neuropathy (D), or further tests for retrobulbar optic neuropathy (E); the alcohol-related
      exclusions remain.

  - kind: amended
    articleIds:
      RA-22: LEGIARTI000054911370
    fr: >-
      Le tableau n’exige plus de radiographie, de scanner ou d’analyse de tissus pour la silicose
      aiguë ou chronique (A1, A2), la kaolinose, la talcose et la graphitose (B), ni de sérologie
      pour l’aspergillose qui complique une silicose ; les lésions décrites restent exigées.
    en: >-
      The table no longer requires an X-ray, CT scan or tissue analysis for acute or chronic
      silicosis (A1, A2), kaolinosis, talcosis and graphitosis (B), or serology for aspergillosis as
      a complication of silicosis; the lesions described are still required.

  - kind: amended
    articleIds:
      RA-25: LEGIARTI000054911363
    fr: >-
      Le tableau ne mentionne plus de confirmation médicale du granulome pulmonaire à l’origine
      d’une insuffisance respiratoire ; la preuve demandée pour la pneumopathie ne change pas.
    en: >-
      The table no longer mentions medical confirmation of a lung granuloma that causes respiratory
      failure; the proof required for pneumonitis is unchanged.

  - kind: amended
    articleIds:
      RA-26: LEGIARTI000054911360
    fr: >-
      La conjonctivite aiguë des deux yeux doit toujours être confirmée par des tests, mais ceux-ci
      n’ont plus à être épicutanés (patch-tests).
    en: >-
      Acute conjunctivitis of both eyes must still be confirmed by tests, but these no longer have
      to be patch tests.

  - kind: amended
    articleIds:
      RA-29: LEGIARTI000054911357
    fr: >-
      Le tableau n’exige plus d’examens radiologiques pour l’arthrose du coude (les signes
      d’ostéophytose restent exigés) et les ostéonécroses du poignet (A, B), d’épreuves
      fonctionnelles pour les troubles angioneurotiques de la main (A), ni de confirmation de
      l’atteinte artérielle pour le syndrome du marteau hypothénar (C).
    en: >-
      The table no longer requires radiological examinations for elbow osteoarthritis (signs of
      osteophytes are still required) and osteonecrosis of the wrist (A, B), functional tests for
      angioneurotic disorders of the hand (A), or confirmation of the arterial lesion for hypothenar
      hammer syndrome (C).

  - kind: amended
    articleIds:
      RA-35bis: LEGIARTI000054911354
    fr: >-
      Le tableau n’exige plus d’examen histopathologique ou cytopathologique (analyse de tissus ou
      de cellules) pour confirmer une tumeur de la vessie ou des voies urinaires supérieures (C).
    en: >-
      The table no longer requires histopathology or cytopathology (tissue or cell analysis) to
      confirm a tumour of the bladder or upper urinary tract (C).

  - kind: amended
    articleIds:
      RA-42: LEGIARTI000054911337
    fr: >-
      Le tableau n’exige plus de confirmation radiologique de l’ostéomalacie (déminéralisation des
      os).
    en: >-
      The table no longer requires radiological confirmation of osteomalacia (softening of the
      bones).

  - kind: amended
    articleIds:
      RA-44: LEGIARTI000054911351
    fr: >-
      Le tableau ne précise plus que le test confirmant un eczéma doit être épicutané (patch-test)
      et positif au produit manipulé ; la récidive après une nouvelle exposition reste l’autre
      preuve admise.
    en: >-
      The table no longer specifies that the test confirming eczema must be a patch test and
      positive for the product handled; recurrence on renewed exposure remains the other accepted
      proof.

  - kind: amended
    articleIds:
      RA-45: LEGIARTI000054911348
    fr: >-
      Le tableau n’exige plus d’explorations fonctionnelles respiratoires (EFR) pour l’asthme ou la
      dyspnée asthmatiforme (A), de signes radiologiques pour la pneumopathie interstitielle aiguë
      ou subaiguë (B), ni de signes radiologiques et d’EFR altérées pour la pneumopathie chronique
      (C) ; les autres conditions demeurent, dont les EFR altérées (B) et les signes immunologiques
      (B, C).
    en: >-
      The table no longer requires lung function tests for asthma or asthma-like dyspnoea (A),
      radiological signs for acute or subacute interstitial pneumonitis (B), or radiological signs
      and impaired lung function for chronic pneumonitis (C); the other conditions remain, including
      impaired lung function tests (B) and immunological signs (B, C).

  - kind: amended
    articleIds:
      RA-47: LEGIARTI000054911345
    fr: >-
      Le tableau n’exige plus de scanner pour l’asbestose (A), les plaques pleurales ou
      péricardiques et l’épaississement de la plèvre viscérale (B).
    en: >-
      The table no longer requires a CT scan for asbestosis (A), pleural or pericardial plaques and
      thickening of the visceral pleura (B).

  - kind: amended
    articleIds:
      RA-53: LEGIARTI000054911342
    fr: >-
      Le tableau n’exige plus que les lésions chroniques du ménisque soient confirmées par des
      examens complémentaires ou lors de l’opération.
    en: >-
      The table no longer requires chronic meniscus lesions to be confirmed by further examinations
      or during surgery.

  - kind: amended
    articleIds:
      RA-58: LEGIARTI000054911340
    fr: >-
      Le tableau n’exige plus que la maladie de Parkinson soit confirmée par l’examen d’un
      neurologue.
    en: >-
      The table no longer requires Parkinson’s disease to be confirmed by a neurologist’s
      examination.
