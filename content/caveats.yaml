# Defects of the official source that could mislead a claimant. Table detail shows them above the
# rows, whose wording stays as published.
- tables: [RG-62]
  text: >-
    Légifrance qualifie cette liste de travaux de limitative, alors que l’édition de l’INRS et les
    versions antérieures à 2006 la disent indicative. Si votre travail n’y figure pas,
    renseignez-vous auprès de votre caisse avant de conclure.
  english: >-
    Légifrance calls this work list limitative, whereas the INRS edition and the versions before
    2006 call it indicative. If your work is not listed, ask your fund before drawing a conclusion.
- tables: [RA-8, RA-11, RA-12, RA-13, RA-13bis, RA-14, RA-26]
  text: >-
    Légifrance qualifie cette liste de travaux de limitative, alors que le texte antérieur au code
    (décret n° 55-806) la disait indicative. Si votre travail n’y figure pas, renseignez-vous auprès
    de la MSA avant de conclure.
  english: >-
    Légifrance calls this work list limitative, whereas the text that preceded the code (decree
    55-806) called it indicative. If your work is not listed, ask the MSA before drawing a conclusion.
- tables: [RA-29]
  text: >-
    Des mots manquent dans la partie C du texte publié par Légifrance avant le 30 septembre 2026. Le
    texte antérieur au code (décret n° 55-806) y demandait une artériographie. Le tableau ne
    l’impose plus pour un certificat médical initial établi à partir de cette date.
  english: >-
    Words are missing from part C of the text published by Légifrance before 30 September 2026. The
    text that preceded the code (decree 55-806) required an arteriography there. The table no longer
    prescribes it for an initial medical certificate issued on or after that date.
- tables: [RA-33]
  text: >-
    L’édition de l’INRS de 2017 diffère du texte publié par Légifrance : elle qualifie la liste des
    travaux de limitative, et demande une sérologie pour l’hépatite A. Renseignez-vous auprès de la
    MSA.
  english: >-
    The 2017 INRS edition differs from the text published by Légifrance: it calls the work list
    limitative, and requires a serology test for hepatitis A. Ask the MSA.
- tables: [RA-45]
  text: >-
    Le texte place la partie D face à la liste des poussières, mais elle couvre aussi les
    complications de l’asthme de la partie A, dont les travaux sont plus larges.
  english: >-
    The text prints part D beside the list of dusts, but it also covers complications of the asthma
    of part A, whose work list is wider.
- tables: [RA-46]
  text: >-
    Dans le texte publié par Légifrance, la liste des travaux passe du 7° au 12°. La version
    précédente citait à cet endroit l’abattage et le tronçonnage des arbres, les pistolets de
    scellement, et des travaux comme le broyage ou le concassage de pierres, de minéraux et de
    matières organiques. Si votre travail n’y figure pas, renseignez-vous auprès de la MSA avant de
    conclure.
  english: >-
    In the text published by Légifrance, the work list jumps from item 7 to item 12. The previous
    version listed tree felling and sawing there, along with stud guns and work such as grinding or
    crushing stone, minerals and organic matter. If your work is not listed, ask the MSA before
    drawing a conclusion.
