decree: 2026-901
effectiveOn: 2026-09-30
# Sources: article 3 of the decree; article R. 461-9 of the Social Security Code.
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
      RG-2: LEGIARTI000054911932
      RG-8: LEGIARTI000054911926
      RG-10: LEGIARTI000054911920
      RG-31: LEGIARTI000054911872
      RG-37: LEGIARTI000054911854
      RG-38: LEGIARTI000054911842
      RG-49: LEGIARTI000054911808
      RG-51: LEGIARTI000054911790
      RG-84: LEGIARTI000054911708
    fr: >-
      Le test qui confirme un eczéma n’a plus à être un test épicutané (patch-test) ; la récidive
      après une nouvelle exposition reste l’autre preuve admise.
    en: >-
      The test that confirms eczema no longer has to be a patch test; recurrence on renewed exposure
      remains the other accepted proof.

  - kind: amended
    articleIds:
      RG-10bis: LEGIARTI000054911914
      RG-37bis: LEGIARTI000054911848
      RG-49bis: LEGIARTI000054911802
      RG-66: LEGIARTI000054911749
    fr: >-
      Le tableau n’exige plus d’explorations fonctionnelles respiratoires (EFR) pour l’asthme, qui
      doit toujours récidiver après une nouvelle exposition ou être confirmé par un test.
    en: >-
      The table no longer requires lung function tests for asthma, which must still recur on renewed
      exposure or be confirmed by a test.

  - kind: amended
    articleIds:
      RG-12: LEGIARTI000054911909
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
      RG-15bis: LEGIARTI000054911903
      RG-41: LEGIARTI000054911836
      RG-43: LEGIARTI000054911833
      RG-50: LEGIARTI000054911796
      RG-62: LEGIARTI000054911767
      RG-63: LEGIARTI000054911761
      RG-74: LEGIARTI000054911725
      RG-82: LEGIARTI000054911714
    fr: >-
      Le tableau n’exige plus d’explorations fonctionnelles respiratoires (EFR) pour l’asthme, ni
      que le test confirmant un eczéma soit épicutané (patch-test) ; il faut toujours une récidive
      après une nouvelle exposition ou un test.
    en: >-
      The table no longer requires lung function tests for asthma, or that the test confirming
      eczema be a patch test; recurrence on renewed exposure or a test is still needed.

  - kind: amended
    articleIds:
      RG-15ter: LEGIARTI000054911898
    fr: >-
      Le tableau n’exige plus d’examen histopathologique ou cytopathologique (analyse de tissus ou
      de cellules) pour confirmer une tumeur de la vessie ou des voies urinaires supérieures.
    en: >-
      The table no longer requires histopathology or cytopathology (tissue or cell analysis) to
      confirm a tumour of the bladder or upper urinary tract.

  - kind: amended
    articleIds:
      RG-16bis: LEGIARTI000054911895
    fr: >-
      Le tableau n’exige plus d’examen histopathologique ou cytopathologique (analyse de tissus ou
      de cellules) pour confirmer une tumeur de la vessie ou des voies urinaires supérieures (C).
    en: >-
      The table no longer requires histopathology or cytopathology (tissue or cell analysis) to
      confirm a tumour of the bladder or upper urinary tract (C).

  - kind: amended
    articleIds:
      RG-25: LEGIARTI000054911887
    fr: >-
      Le tableau n’exige plus de radiographie, de scanner ou d’analyse de tissus pour la silicose
      aiguë ou chronique (A1, A2), la kaolinose, la talcose, la graphitose (B) et la fibrose
      pulmonaire due à la houille (C2) ; l’un de ces examens reste exigé pour la pneumoconiose due à
      la houille (C1). Les lésions décrites restent exigées dans tous les cas.
    en: >-
      The table no longer requires an X-ray, CT scan or tissue analysis for acute or chronic
      silicosis (A1, A2), kaolinosis, talcosis, graphitosis (B) and pulmonary fibrosis caused by
      coal (C2); one of these is still required for coal pneumoconiosis (C1). The lesions described
      are still required in every case.

  - kind: amended
    articleIds:
      RG-30: LEGIARTI000054911878
    fr: >-
      Le tableau n’exige plus de signes radiologiques spécifiques pour l’asbestose (A), ni de
      scanner pour les plaques pleurales ou péricardiques et l’épaississement de la plèvre viscérale
      (B).
    en: >-
      The table no longer requires specific radiological signs for asbestosis (A), or a CT scan for
      pleural or pericardial plaques and thickening of the visceral pleura (B).

  - kind: amended
    articleIds:
      RG-33: LEGIARTI000054911866
    fr: >-
      Le tableau n’exige plus d’épreuves fonctionnelles respiratoires (EFR) pour confirmer la
      fibrose pulmonaire diffuse ; les signes radiologiques, les troubles fonctionnels et les signes
      généraux restent exigés.
    en: >-
      The table no longer requires lung function tests to confirm diffuse pulmonary fibrosis;
      radiological signs, functional impairment and general symptoms are still required.

  - kind: amended
    articleIds:
      RG-36: LEGIARTI000054911860
    fr: >-
      Le test qui confirme un eczéma n’a plus à être épicutané (patch-test), et le tableau ne
      mentionne plus de confirmation médicale du granulome pulmonaire à l’origine d’une insuffisance
      respiratoire (C).
    en: >-
      The test that confirms eczema no longer has to be a patch test, and the table no longer
      mentions medical confirmation of a lung granuloma that causes respiratory failure (C).

  - kind: amended
    articleIds:
      RG-44: LEGIARTI000054911827
    fr: >-
      Le tableau n’impose plus la radiographie, le scanner ou l’analyse de tissus pour montrer les
      opacités de la sidérose, qui restent exigées.
    en: >-
      The table no longer prescribes an X-ray, CT scan or tissue analysis to show the opacities of
      siderosis, which are still required.

  - kind: amended
    articleIds:
      RG-44bis: LEGIARTI000054911821
    fr: >-
      Le tableau n’exige plus que l’emphysème soit prouvé par un scanner et un trouble respiratoire
      obstructif, ou par une analyse de tissus.
    en: >-
      The table no longer requires emphysema to be shown by a CT scan and obstructive impairment, or
      by tissue analysis.

  - kind: amended
    articleIds:
      RG-47: LEGIARTI000054911814
    fr: >-
      Le tableau n’exige plus d’explorations fonctionnelles respiratoires (EFR) pour l’asthme et la
      fibrose pulmonaire, ni que le test confirmant un eczéma soit épicutané (patch-test) ; les
      autres conditions de ces maladies demeurent.
    en: >-
      The table no longer requires lung function tests for asthma and pulmonary fibrosis, or that
      the test confirming eczema be a patch test; the other conditions for these diseases remain.

  - kind: amended
    articleIds:
      RG-52: LEGIARTI000054911784
    fr: >-
      Le tableau n’exige plus de confirmation radiologique de l’ostéolyse (destruction de l’os) des
      dernières phalanges des mains.
    en: >-
      The table no longer requires radiological confirmation of osteolysis (bone loss) of the
      fingertips.

  - kind: amended
    articleIds:
      RG-57: LEGIARTI000054911779
    fr: >-
      Le tableau n’exige plus d’IRM ou d’arthroscanner pour la tendinopathie chronique et la rupture
      de la coiffe des rotateurs (épaule), d’électromyogramme (EMG) pour l’atteinte du nerf ulnaire
      (coude) et du nerf sciatique poplité externe (genou), d’échographie pour les tendinopathies du
      genou (sous-quadricipitale, quadricipitale, patte d’oie) et le syndrome de la bandelette
      ilio-tibiale, ni d’échographie ou d’IRM pour la tendinopathie d’Achille.
    en: >-
      The table no longer requires an MRI or CT arthrogram for chronic rotator cuff tendinopathy and
      tears (shoulder), an EMG for ulnar nerve (elbow) and common peroneal nerve (knee) compression,
      an ultrasound for knee tendinopathies (subquadricipital, quadriceps, pes anserinus) and
      iliotibial band syndrome, or an ultrasound or MRI for Achilles tendinopathy.

  - kind: amended
    articleIds:
      RG-61: LEGIARTI000054911773
    fr: >-
      Le tableau n’exige plus de confirmation radiologique de l’ostéomalacie (déminéralisation des
      os).
    en: >-
      The table no longer requires radiological confirmation of osteomalacia (softening of the
      bones).

  - kind: amended
    articleIds:
      RG-65: LEGIARTI000054911755
    fr: >-
      Le test qui confirme un eczéma n’a plus à être épicutané (patch-test), mais doit toujours être
      positif au produit manipulé ; la récidive après une nouvelle exposition reste l’autre preuve
      admise.
    en: >-
      The test that confirms eczema no longer has to be a patch test, but must still be positive for
      the product handled; recurrence on renewed exposure remains the other accepted proof.

  - kind: amended
    articleIds:
      RG-69: LEGIARTI000054911743
    fr: >-
      Le tableau n’exige plus d’examens radiologiques pour l’arthrose du coude (les signes
      d’ostéophytose restent exigés) et les ostéonécroses du poignet (A, B), d’épreuves
      fonctionnelles pour les troubles de la main (A, le phénomène de Raynaud doit toujours être
      objectivé), ni d’artériographie montrant un anévrisme ou une thrombose pour le syndrome du
      marteau hypothénar (C).
    en: >-
      The table no longer requires radiological examinations for elbow osteoarthritis (signs of
      osteophytes are still required) and osteonecrosis of the wrist (A, B), functional tests for
      hand disorders (A, Raynaud’s phenomenon must still be shown), or an arteriogram showing an
      aneurysm or thrombosis for hypothenar hammer syndrome (C).

  - kind: amended
    articleIds:
      RG-70: LEGIARTI000054911737
    fr: >-
      Le tableau n’exige plus d’exploration fonctionnelle respiratoire (EFR) pour l’asthme ou la
      dyspnée asthmatiforme, ni que le test confirmant un eczéma soit épicutané (patch-test) ; il
      faut toujours une récidive après une nouvelle exposition ou un test spécifique.
    en: >-
      The table no longer requires lung function tests for asthma or asthma-like dyspnoea, or that
      the test confirming eczema be a patch test; recurrence on renewed exposure or a specific test
      is still needed.

  - kind: amended
    articleIds:
      RG-70bis: LEGIARTI000054911731
    fr: >-
      Le tableau n’exige plus de signes radiologiques, de troubles fonctionnels ni d’exploration
      fonctionnelle respiratoire (EFR) pour la fibrose pulmonaire diffuse.
    en: >-
      The table no longer requires radiological signs, functional impairment or lung function tests
      for diffuse pulmonary fibrosis.

  - kind: amended
    articleIds:
      RG-79: LEGIARTI000054911720
    fr: >-
      Le tableau n’exige plus que les lésions chroniques du ménisque soient confirmées par une IRM,
      un arthroscanner ou lors d’une opération.
    en: >-
      The table no longer requires chronic meniscus lesions to be confirmed by an MRI, a CT
      arthrogram or during surgery.

  - kind: amended
    articleIds:
      RG-90: LEGIARTI000054911702
    fr: >-
      Le tableau n’impose plus les explorations fonctionnelles respiratoires (EFR), mais
      l’obstruction de la byssinose doit toujours être confirmée à la reprise de l’exposition et 6 à
      8 heures après (A), et la bronchopneumopathie chronique obstructive (BPCO) suppose toujours un
      VEMS abaissé d’au moins 40 % (B).
    en: >-
      The table no longer prescribes lung function tests, but the obstruction in byssinosis must
      still be confirmed when exposure resumes and 6 to 8 hours later (A), and chronic obstructive
      pulmonary disease still needs an FEV1 reduced by at least 40% (B).

  - kind: amended
    articleIds:
      RG-95: LEGIARTI000054911696
    fr: >-
      Le test positif qui confirme un eczéma n’a plus à être un test épicutané (patch-test) ; la
      récidive après une nouvelle exposition reste l’autre preuve admise.
    en: >-
      The positive test that confirms eczema no longer has to be a patch test; recurrence on renewed
      exposure remains the other accepted proof.
